import { formatQuantity } from '@gradeline/domain/formatting';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useIsCardNarrow } from '../../hooks/useCardWidth.js';
import { useSchool } from '../../navigation/SchoolContext.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { IconButton } from '../common/IconButton.js';
import { TextButton } from '../common/TextButton.js';

export function SchoolHeader() {
  const styles = useStyles();
  const navigation = useNavigation();
  const school = useSchool();
  const isNarrow = useIsCardNarrow();
  return (
    <View style={styles.header}>
      <View style={styles.nameRow}>
        <AppText variant="subtitle" role="heading" style={styles.name}>
          {school.name}
        </AppText>
        <IconButton
          icon="settings"
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      </View>
      <View style={styles.coverageRow}>
        <AppText
          variant={isNarrow ? 'caption' : 'body'}
          color="secondaryText"
          style={styles.coverage}
        >
          {formatQuantity(school.termsCovered, 'term')}, through {school.latestTerm}
        </AppText>
        <TextButton
          label="Change"
          aria-label="Change school"
          variant={isNarrow ? 'captionStrong' : 'bodyStrong'}
          onPress={() => navigation.navigate('SchoolPicker')}
        />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  // The negative margins offset the padding of the Change button's touch target.
  header: { paddingTop: spacing.sm, marginBottom: -spacing.sm },
  nameRow: { flexDirection: 'row', gap: spacing.md },
  name: { flex: 1, alignSelf: 'center' },
  coverageRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
  },
  coverage: { flexShrink: 1, paddingVertical: spacing.xs },
}));
