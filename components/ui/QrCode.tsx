import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { BLACK, RADII, WHITE } from '@/constants/tokens';

/** The smallest code here has 29 modules, so this share of the width is four modules or more. */
const QUIET_ZONE_RATIO = 4 / (29 + 2 * 4);

/** Black on white in both themes. `size` includes the quiet zone. */
export const QrCode = memo(function QrCode({
  value,
  size,
  label,
}: {
  value: string;
  size: number;
  label: string;
}): ReactElement {
  const padding = Math.ceil(size * QUIET_ZONE_RATIO);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ padding, backgroundColor: WHITE, borderRadius: RADII.control, alignSelf: 'center' }}
    >
      <QRCode value={value} size={size - 2 * padding} color={BLACK} backgroundColor={WHITE} />
    </View>
  );
});
