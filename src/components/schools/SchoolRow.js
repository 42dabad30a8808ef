import { getSchoolSortName } from '@gradeline/domain/directorySearch';
import { preventWrapping } from '@gradeline/domain/summaryText';
import { memo } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { ListRow } from '../common/ListRow.js';

export const SchoolRow = memo(function SchoolRow({ school, isCurrent, onPress }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  return (
    <ListRow
      title={school.name}
      description={`${school.region} · through ${preventWrapping(school.latestTerm)}`}
      trailingIcon={isCurrent ? 'check' : 'chevronRight'}
      aria-selected={isCurrent}
      onPress={() => onPress(school)}
      leading={
        !isTextLarge && (
          <View style={styles.monogram}>
            <AppText variant="heading" allowFontScaling={false} style={styles.letter}>
              {getSchoolSortName(school).charAt(0)}
            </AppText>
          </View>
        )
      }
    />
  );
});

const useStyles = createStylesHook(({ colors, radii, spacing }) => ({
  monogram: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
  // Newsreader's capitals sit above the middle of the line.
  letter: { marginTop: spacing.xs },
}));
