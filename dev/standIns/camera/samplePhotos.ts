export interface SamplePhoto {
  name: string;
  /** Metro's reference to the JPEG file. */
  asset: number;
}

const SAMPLE_PHOTOS: [SamplePhoto, ...SamplePhoto[]] = [
  { name: 'cutTyre', asset: require('./photos/cutTyre.jpg') as number },
  { name: 'oilLeak', asset: require('./photos/oilLeak.jpg') as number },
  { name: 'brokenLamp', asset: require('./photos/brokenLamp.jpg') as number },
  { name: 'dent', asset: require('./photos/dent.jpg') as number },
];

/** Cycles through the photos as `captureIndex` grows. */
export function getSamplePhoto(captureIndex: number): SamplePhoto {
  return SAMPLE_PHOTOS[captureIndex % SAMPLE_PHOTOS.length] ?? SAMPLE_PHOTOS[0];
}
