import { SEASONS, formatTermLabel, parseTermLabel } from '@gradeline/domain/terms';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Touchable } from '../common/Touchable.js';

/** Offers chronological `terms` as one row per year, newest first, and one column per season. */
export function TermGrid({ terms, onSelect }) {
  const styles = useStyles();
  const parsedTerms = terms.map(parseTermLabel);
  const years = [...new Set(parsedTerms.map(({ year }) => year))].reverse();
  const seasons = SEASONS.filter((season) => parsedTerms.some(({ term }) => term === season));

  function renderCell(term, year) {
    const termLabel = formatTermLabel({ term, year });
    const isDisabled = !terms.includes(termLabel);
    return (
      <Touchable
        key={term}
        borderless
        aria-label={termLabel}
        disabled={isDisabled}
        onPress={() => onSelect(termLabel)}
        style={[styles.cell, isDisabled && styles.disabled]}
      >
        <AppText variant="captionStrong">{term}</AppText>
      </Touchable>
    );
  }

  return (
    <View style={styles.grid}>
      {years.map((year) => (
        <View key={year} style={styles.row}>
          <AppText variant="figure" style={styles.year}>
            {year}
          </AppText>
          <View style={styles.cells}>{seasons.map((term) => renderCell(term, year))}</View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, opacities, radii, sizes, spacing }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  year: { minWidth: 48, paddingRight: spacing.xs },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.tile,
    backgroundColor: colors.surface,
  },
  disabled: { opacity: opacities.disabled, backgroundColor: 'transparent' },
}));
