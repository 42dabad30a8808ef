import { SEASONS, formatTermLabel, parseTermLabel } from '@gradeline/domain/terms';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { CardList } from '../common/Card.js';
import { Touchable } from '../common/Touchable.js';

/** Offers chronological `terms` as one row per year, newest first, and one column per season. */
export function TermGrid({ terms, onSelect }) {
  const styles = useStyles();
  const parsedTerms = terms.map(parseTermLabel);
  const years = [...new Set(parsedTerms.map(({ year }) => year))].reverse();
  const seasons = SEASONS.filter((season) => parsedTerms.some(({ term }) => term === season));

  function renderCell(term, year) {
    const termLabel = formatTermLabel({ term, year });
    if (!terms.includes(termLabel)) return <View key={term} style={styles.cell} />;
    return (
      <Touchable
        key={term}
        borderless
        aria-label={termLabel}
        onPress={() => onSelect(termLabel)}
        style={[styles.cell, styles.button]}
      >
        <AppText variant="captionStrong">{term}</AppText>
      </Touchable>
    );
  }

  return (
    <CardList>
      {years.map((year) => (
        <View key={year} style={styles.row}>
          <AppText variant="figure">{year}</AppText>
          <View style={styles.cells}>{seasons.map((term) => renderCell(term, year))}</View>
        </View>
      ))}
    </CardList>
  );
}

const useStyles = createStylesHook(({ colors, radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    paddingLeft: spacing.md,
  },
  cells: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: { flexGrow: 1, minWidth: '21%' },
  button: {
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
}));
