import {
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import QRCode from 'react-native-qrcode-svg';
import Svg, { G, Rect, Text } from 'react-native-svg';
import { colors } from '../../../theme';

const WIDTH = 300;
const HEIGHT = 360;
const CODE_SIDE = 220;
const MARGIN = (WIDTH - CODE_SIDE) / 2;
/** About how wide a bold letter is, as a share of its size. */
const LETTER_WIDTH = 0.62;

export interface QrLabelHandle {
  /** Base64. */
  toPng(): Promise<string>;
}

interface QrLabelProps {
  code: string;
  title: string;
  subtitle: string;
  ref?: Ref<QrLabelHandle>;
}

function fitted(text: string, largest: number): number {
  return Math.min(largest, (WIDTH - 20) / (text.length * LETTER_WIDTH));
}

/** One opaque picture with a white margin, so that it scans on any background. */
export function QrLabel({
  code,
  title,
  subtitle,
  ref,
}: QrLabelProps): ReactElement {
  const picture = useRef<Svg>(null);
  useImperativeHandle(ref, () => ({
    toPng: () => new Promise(resolve => picture.current?.toDataURL(resolve)),
  }));
  const line = {
    x: WIDTH / 2,
    textAnchor: 'middle',
    fontFamily: 'sans-serif',
    fill: colors.text,
  } as const;
  return (
    <Svg
      ref={picture}
      width={WIDTH}
      height={HEIGHT}
      viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
    >
      <Rect width={WIDTH} height={HEIGHT} fill={colors.card} />
      <G transform={`translate(${MARGIN} ${MARGIN})`}>
        <QRCode value={code} size={CODE_SIDE} ecl="Q" />
      </G>
      <Text {...line} y={314} fontSize={fitted(title, 22)} fontWeight="bold">
        {title}
      </Text>
      <Text {...line} y={340} fontSize={fitted(subtitle, 14)}>
        {subtitle}
      </Text>
    </Svg>
  );
}
