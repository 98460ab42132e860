import { moleculeDrawings } from '@fragrant-path/knowledge/library/moleculeDrawings';
import { molecules } from '@fragrant-path/knowledge/library/oils';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { moleculeColors } from '../../theme/artworkTokens';
import { fontFamilies } from '../../theme/typography';
import { getBondsPath, getViewBox, hasBondsOnRight } from './moleculeGeometry';

const FONT_SIZE = 13;
const BASELINE_OFFSET = 4.6;
const LETTER_WIDTH = 9.6;
const SUBSCRIPT_FONT_SIZE = 9;
const SUBSCRIPT_WIDTH = 5.4;

interface AtomLabelProps {
  x: number;
  y: number;
  /** A one-letter element symbol and its hydrogens, such as O, OH or NH2. */
  label: string;
  isReversed: boolean;
}

/** Places each character separately, so that the element stays centred on its bonds. */
function AtomLabel({ x, y, label, isReversed }: AtomLabelProps): ReactElement {
  const [element, hydrogen, hydrogenCount] = label;
  const subscriptWidth = hydrogenCount ? SUBSCRIPT_WIDTH : 0;
  const hydrogenX = isReversed ? -LETTER_WIDTH - subscriptWidth : LETTER_WIDTH;
  const textProps = {
    fill: element === 'O' ? moleculeColors.oxygen : moleculeColors.otherHeteroatom,
    fontFamily: fontFamilies.semibold,
    fontSize: FONT_SIZE,
    textAnchor: 'middle',
  } as const;
  return (
    <G transform={`translate(${x} ${y + BASELINE_OFFSET})`}>
      <Text {...textProps}>{element}</Text>
      {hydrogen && (
        <Text {...textProps} x={hydrogenX}>
          {hydrogen}
        </Text>
      )}
      {hydrogenCount && (
        <Text
          {...textProps}
          x={hydrogenX + (LETTER_WIDTH + SUBSCRIPT_WIDTH) / 2}
          y={3}
          fontSize={SUBSCRIPT_FONT_SIZE}
        >
          {hydrogenCount}
        </Text>
      )}
    </G>
  );
}

export function MoleculeDrawing({ moleculeId }: { moleculeId: string }): ReactElement {
  const { name, family, formula } = molecules.getById(moleculeId);
  const drawing = moleculeDrawings.getById(moleculeId);
  return (
    <View
      accessible
      role="img"
      aria-label={`Skeletal formula of ${name}. ${family}, ${formula}.`}
      style={styles.container}
    >
      <Svg width="100%" height="100%" viewBox={getViewBox(drawing)}>
        <Path
          d={getBondsPath(drawing)}
          fill={moleculeColors.bond}
          stroke={moleculeColors.bond}
          strokeWidth={1.5}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {drawing.atoms.map(
          ([x, y, label], index) =>
            label && (
              <AtomLabel
                key={index}
                x={x}
                y={y}
                label={label}
                isReversed={hasBondsOnRight(drawing, index)}
              />
            ),
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', height: 180 },
});
