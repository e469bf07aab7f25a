import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { deviceCamera } from './deviceCamera';

jest.useFakeTimers();

function renderCamera() {
  const onError = jest.fn();
  render(
    <deviceCamera.PhotoCameraView
      ref={null}
      isTorchOn={false}
      onReady={jest.fn()}
      onError={onError}
    />,
  );
  return onError;
}

test('a camera that never starts counts as failed', async () => {
  const onError = renderCamera();

  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(onError).toHaveBeenCalledTimes(1);
});

test('a camera that has started does not time out', async () => {
  const onError = renderCamera();

  fireEvent(screen.UNSAFE_getByType(CameraView), 'cameraReady');
  await act(() => jest.advanceTimersByTimeAsync(10_000));

  expect(onError).not.toHaveBeenCalled();
});
