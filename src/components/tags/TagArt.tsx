import type { ReactNode, Ref } from 'react';
import QRCode from 'react-native-qrcode-svg';
import Svg, { Circle, G, Rect, Text as SvgText } from 'react-native-svg';

import type { Tag } from '@/contract/api.gen';
import { FONTS, PRINT_COLORS, TAG_COLORS } from '@/design/tokens';
import { countCodePoints, groupCharacters, truncateText } from '@/domain/text';

const WIDTH = 244;
const HEIGHT = 344;
const QR_SIZE = 184;
const TEXT_WIDTH = 200;
/** A generous estimate of a character's width, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const MAX_NAME_LENGTH = 26;

interface TagArtProps {
  tag: Tag;
  petName: string;
  /** The Svg's toDataURL exports the whole tag as a PNG. */
  ref: Ref<Svg>;
}

export function TagArt({ tag, petName, ref }: TagArtProps): ReactNode {
  function renderLine(text: string, y: number, maxFontSize: number, font: string): ReactNode {
    const fontSize = Math.min(
      maxFontSize,
      TEXT_WIDTH / (CHARACTER_WIDTH_RATIO * countCodePoints(text)),
    );
    return (
      <SvgText
        x={WIDTH / 2}
        y={y}
        textAnchor="middle"
        fill={PRINT_COLORS.paper}
        fontFamily={`${font}, sans-serif`}
        fontSize={fontSize}
      >
        {text}
      </SvgText>
    );
  }

  return (
    <Svg ref={ref} width={WIDTH} height={HEIGHT} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
      <Rect width={WIDTH} height={HEIGHT} rx={48} fill={TAG_COLORS[tag.colour]} />
      <Circle cx={WIDTH / 2} cy={25} r={9} fill={PRINT_COLORS.paper} />
      {renderLine(truncateText(petName, MAX_NAME_LENGTH), 64, 20, FONTS.heading)}
      <Rect x={26} y={80} width={192} height={192} rx={12} fill={PRINT_COLORS.paper} />
      <G transform="translate(30, 84)">
        <QRCode
          value={tag.url}
          size={QR_SIZE}
          quietZone={22}
          color={PRINT_COLORS.ink}
          backgroundColor={PRINT_COLORS.paper}
        />
      </G>
      {renderLine(tag.caption, 298, 15, FONTS.semibold)}
      {renderLine(groupCharacters(tag.code), 320, 14, FONTS.regular)}
    </Svg>
  );
}
