import {
  FIGURE_LABELS,
  formatFigure,
  listSupportedFigures,
} from '@gradeline/domain/supportedFigures';
import { View } from 'react-native';

import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AdaptiveRow } from '../common/AdaptiveRow.js';
import { AppText, Caption } from '../common/AppText.js';

import { FigureButton } from './FigureButton.js';

/**
 * Text, given as `children`, beside the supported figures of a summary. `figureColors` maps a figure
 * name to a color value.
 */
export function FigureHeading({ summary, variant = 'figure', figureColors, children }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();

  function renderFigure(figureName) {
    const valueText = formatFigure(figureName, summary);
    return (
      <FigureButton
        key={figureName}
        figureName={figureName}
        summary={summary}
        valueText={valueText}
        style={!isTextLarge && styles.trailingFigure}
      >
        <AppText variant={variant} style={figureColors && { color: figureColors[figureName] }}>
          {valueText}
        </AppText>
        <Caption>{FIGURE_LABELS[figureName]}</Caption>
      </FigureButton>
    );
  }

  const figures = (
    <View style={[styles.figures, isTextLarge && styles.stackedFigures]}>
      {listSupportedFigures(summary).map(renderFigure)}
    </View>
  );
  return (
    <AdaptiveRow alignItems="flex-start" trailing={figures}>
      <View accessible>{children}</View>
    </AdaptiveRow>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  figures: { flexDirection: 'row', gap: spacing.md },
  stackedFigures: { gap: spacing.xl, marginTop: spacing.sm },
  trailingFigure: { alignItems: 'flex-end' },
}));
