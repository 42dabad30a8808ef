import { SMALL_SAMPLE_TEXT } from '@gradeline/domain/summaryText';
import { INCOMPLETE_YEAR_TEXT } from '@gradeline/domain/trendText';
import { View } from 'react-native';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText } from '../common/AppText.js';
import { Tag } from '../common/Tag.js';

/** The name of a summary or period, followed by the caveats that apply to its figures. */
export function NameWithTags({ name, summary, variant = 'bodyStrong', color }) {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <AppText variant={variant} color={color} style={styles.name}>
        {name}
      </AppText>
      {summary.isSmallSample && <Tag label={SMALL_SAMPLE_TEXT} tone="warning" />}
      {summary.missingTerms?.length > 0 && <Tag label={INCOMPLETE_YEAR_TEXT} tone="warning" />}
    </View>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  name: { maxWidth: '100%' },
}));
