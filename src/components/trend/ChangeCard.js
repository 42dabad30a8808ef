import { describeChange } from '@gradeline/domain/trendText';
import { memo } from 'react';

import { createStylesHook } from '../../theme/useTheme.js';
import { AppText, Caption, Emphasis } from '../common/AppText.js';
import { Card } from '../common/Card.js';

/** States a result of calculateARateChange. */
export const ChangeCard = memo(function ChangeCard({ change }) {
  const { headline, detail } = describeChange(change);
  return (
    <Card accessible style={useStyles().card}>
      <AppText variant="heading">
        A rate <Emphasis>{headline}</Emphasis>
      </AppText>
      <Caption>{detail}</Caption>
    </Card>
  );
});

const useStyles = createStylesHook(({ spacing }) => ({ card: { gap: spacing.xs } }));
