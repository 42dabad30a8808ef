import { memo } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { ListRow } from '../common/ListRow.js';

/** The first letter of the distinguishing part of a name: "H" for "University of Houston". */
function getMonogram(school) {
  return school.name.replace(/^(the\s+)?(university of\s+)?/i, '').charAt(0);
}

export const SchoolRow = memo(function SchoolRow({ school, isCurrent, onPress }) {
  const styles = useStyles();
  return (
    <ListRow
      title={school.name}
      description={`${school.region} · through ${school.latestTerm}`}
      trailingIcon={isCurrent ? 'check' : 'chevronRight'}
      aria-selected={isCurrent}
      onPress={() => onPress(school)}
      leading={
        <View style={styles.monogram}>
          <AppText variant="heading" allowFontScaling={false}>
            {getMonogram(school)}
          </AppText>
        </View>
      }
    />
  );
});

const useStyles = createStylesHook(({ colors, radii }) => ({
  monogram: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: colors.inset,
  },
}));
