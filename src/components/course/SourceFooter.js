import { DISCLAIMER_SENTENCES, describeSource } from '@gradeline/domain/summaryText';
import { memo } from 'react';
import { View } from 'react-native';

import { useSchool } from '../../navigation/SchoolContext.js';
import { createStylesHook } from '../../theme/useTheme.js';
import { AppText, Caption } from '../common/AppText.js';

/** The disclaimer and the data source, which end every screen that shows figures. */
export const SourceFooter = memo(function SourceFooter() {
  const school = useSchool();
  return (
    <View style={useStyles().footer}>
      <Caption isCentered>{DISCLAIMER_SENTENCES.join('\n')}</Caption>
      <AppText variant="small" color="secondaryText" isCentered>
        Source: {describeSource(school)}
      </AppText>
    </View>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({
  footer: { gap: spacing.sm, paddingTop: spacing.xs },
}));
