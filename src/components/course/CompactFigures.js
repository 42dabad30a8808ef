import {
  FIGURE_LABELS,
  formatFigure,
  listSupportedFigures,
} from '@gradeline/domain/supportedFigures';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';

import { FigureButton } from './FigureButton.js';

/** The supported figures of a summary, side by side. `figureColors` maps a figure to a color value. */
export function CompactFigures({ summary, variant = 'figure', figureColors }) {
  const styles = useStyles();
  return (
    <View style={styles.figures}>
      {listSupportedFigures(summary).map((figureName) => {
        const valueText = formatFigure(figureName, summary);
        return (
          <FigureButton
            key={figureName}
            figureName={figureName}
            summary={summary}
            valueText={valueText}
            style={styles.figure}
          >
            <AppText variant={variant} style={figureColors && { color: figureColors[figureName] }}>
              {valueText}
            </AppText>
            <Caption>{FIGURE_LABELS[figureName]}</Caption>
          </FigureButton>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  figures: { flexDirection: 'row', gap: spacing.xs },
  figure: { alignItems: 'flex-end', paddingLeft: spacing.xs },
}));
