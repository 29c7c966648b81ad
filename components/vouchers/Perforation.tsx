import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

interface PerforationProps {
  lineColor: string;
  /** The color behind the ticket, which the notches show. */
  notchColor: string;
}

/** A ticket's tear line. The ticket must clip its overflow. */
export function Perforation({ lineColor, notchColor }: PerforationProps): ReactElement {
  const notch = <View className="size-5 rounded-full" style={{ backgroundColor: notchColor }} />;
  return (
    <View aria-hidden className="-mx-2.5 -my-2.5 flex-row items-center gap-1.5">
      {notch}
      <View className="flex-1">
        <Svg height={2} width="100%">
          <Line
            x1={0}
            y1={1}
            x2="100%"
            y2={1}
            stroke={lineColor}
            strokeOpacity={0.35}
            strokeDasharray="4 4"
          />
        </Svg>
      </View>
      {notch}
    </View>
  );
}
