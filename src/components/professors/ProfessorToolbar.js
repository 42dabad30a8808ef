import { PROFESSOR_SORT_OPTIONS } from '@gradeline/domain/professors';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { Caption } from '../common/AppText.js';
import { SortButton } from '../common/SortButton.js';

/** Heads a useProfessorList result that has enough professors to compare. */
export function ProfessorToolbar({ list }) {
  const styles = useStyles();
  return (
    <View style={styles.toolbar}>
      <Caption style={styles.hint}>Pick 2 to 4 to compare</Caption>
      <SortButton
        options={PROFESSOR_SORT_OPTIONS}
        selectedValue={list.sortOrder}
        onSelect={list.setSortOrder}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    // The sort button's touch target already supplies the space around this row.
    marginVertical: -spacing.md,
  },
  hint: { paddingVertical: spacing.md },
}));
