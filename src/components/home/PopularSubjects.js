import { listPopularDepartments } from '@gradeline/domain/directorySearch';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { useDepartments } from '../../hooks/useDocuments.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { Caption } from '../common/AppText.js';
import { Chip, ChipGroup } from '../common/Chip.js';
import { SkeletonBlock } from '../common/Skeleton.js';
import { TextButton } from '../common/TextButton.js';

const SKELETON_WIDTHS = [68, 70, 66, 50, 68, 62, 104];

export function PopularSubjects() {
  const styles = useStyles();
  const { sizes } = useTheme();
  const navigation = useNavigation();
  const { data: departments, isPending, error, refetch } = useDepartments();

  if (isPending) {
    return (
      <View accessible role="progressbar" aria-label="Loading subjects">
        <ChipGroup>
          {SKELETON_WIDTHS.map((width, index) => (
            <SkeletonBlock
              key={index}
              width={width}
              height={sizes.touchTarget}
              style={styles.skeletonChip}
            />
          ))}
        </ChipGroup>
      </View>
    );
  }
  if (!departments) {
    return (
      <View style={styles.error}>
        <Caption style={styles.errorText}>
          {error?.isOffline ? 'Connect to load subjects.' : "Couldn't load subjects."}
        </Caption>
        <TextButton label="Try again" onPress={() => refetch()} />
      </View>
    );
  }
  return (
    <ChipGroup>
      {listPopularDepartments(departments).map(({ dept }) => (
        <Chip
          key={dept}
          label={dept}
          onPress={() => navigation.navigate('Search', { initialText: dept })}
        />
      ))}
      <Chip label="All subjects" isLink onPress={() => navigation.navigate('Subjects')} />
    </ChipGroup>
  );
}

const useStyles = createStylesHook(({ radii, spacing }) => ({
  skeletonChip: { borderRadius: radii.full },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  errorText: { flexShrink: 1 },
}));
