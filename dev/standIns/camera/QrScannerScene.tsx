import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect } from 'react-native-svg';

const SHELF_POSITIONS = [170, 400, 630, 860];
const CARTON_POSITIONS = [-20, 90, 230, 335];

/** A printed checklist on a pallet rack, as the back camera would see it. */
export function QrScannerScene(): ReactElement {
  return (
    <View style={styles.scene} aria-hidden>
      <Svg
        style={StyleSheet.absoluteFill}
        width="100%"
        height="100%"
        viewBox="0 0 390 844"
        preserveAspectRatio="xMidYMid slice"
      >
        {SHELF_POSITIONS.map((y) => (
          <G key={y}>
            {CARTON_POSITIONS.map((x) => (
              <G key={x}>
                <Rect x={x} y={y - 130} width={95} height={130} rx={3} fill="#6f5a40" />
                <Rect x={x + 40} y={y - 130} width={14} height={48} fill="#8a7455" />
                <Rect x={x + 10} y={y - 42} width={34} height={22} fill="#a8a49a" />
              </G>
            ))}
            <Rect y={y} width={390} height={24} fill="#9a4a1c" />
          </G>
        ))}
        <Rect x={168} width={54} height={844} fill="#23406e" />
      </Svg>
      <View style={styles.sheet}>
        <View style={styles.headingLine} />
        <QRCode
          value="prelift://checklists/"
          size={128}
          color="#1f2937"
          backgroundColor="#f3f1ea"
        />
        <View style={styles.textLine} />
        <View style={styles.textLine} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: '#22272e' },
  sheet: { gap: 8, padding: 18, backgroundColor: '#f3f1ea', transform: [{ rotate: '-3deg' }] },
  headingLine: { width: 90, height: 8, marginBottom: 4, backgroundColor: '#374151' },
  textLine: { height: 3, backgroundColor: '#9ca3af' },
});
