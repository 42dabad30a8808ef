import { describeBaseline } from '@gradeline/domain/figureExplanations';
import { FIGURE_LABELS, describeFigureValue } from '@gradeline/domain/supportedFigures';
import { memo } from 'react';
import { View } from 'react-native';

import { useDepartments } from '../../hooks/useDocuments.js';
import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { AppText, Caption, Emphasis } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';

import { FigureButton } from './FigureButton.js';

const FigureCaption = memo(function FigureCaption({ figureName, baseline }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <>
      <View style={styles.caption}>
        <Caption>{FIGURE_LABELS[figureName]}</Caption>
        <Icon name="info" size={15} color={colors.secondaryText} />
      </View>
      {baseline && <Caption>{baseline}</Caption>}
    </>
  );
});

function HeadlineFigure({ figureName, summary, course, department, variant, style }) {
  const styles = useStyles();
  const valueText = describeFigureValue(figureName, summary);
  const isSupported = summary[figureName] !== null;
  const baseline = isSupported ? describeBaseline(department) : null;
  return (
    <FigureButton
      figureName={figureName}
      summary={summary}
      course={course}
      department={department}
      valueText={baseline ? `${valueText}, ${baseline}` : valueText}
      style={style}
    >
      <View style={styles.value}>
        {isSupported ? (
          <AppText variant={variant}>{valueText}</AppText>
        ) : (
          <AppText variant="figure">
            <Emphasis>{valueText}</Emphasis>
          </AppText>
        )}
      </View>
      <FigureCaption figureName={figureName} baseline={baseline} />
    </FigureButton>
  );
}

/** The course's A rate and GPA, with the department's A rate once it has loaded. */
export function HeadlineFigures({ summary, course }) {
  const styles = useStyles();
  const department = useDepartments().data?.find(({ dept }) => dept === course.dept);
  const isTextLarge = useIsTextLarge();
  // At the hero size, "100.0%" and a GPA do not fit side by side on a small phone.
  const variant = describeFigureValue('aRate', summary) === '100.0%' ? 'compactHero' : 'hero';
  const figureProps = { summary, course, variant };
  const getStyle = (figureName) => {
    if (isTextLarge) return null;
    return summary[figureName] === null ? styles.unsupportedFigure : styles[figureName];
  };
  return (
    <View style={isTextLarge ? styles.stackedFigures : styles.figures}>
      <HeadlineFigure
        {...figureProps}
        figureName="aRate"
        department={department}
        style={getStyle('aRate')}
      />
      {!isTextLarge && <View style={styles.divider} />}
      <HeadlineFigure {...figureProps} figureName="gpa" style={getStyle('gpa')} />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, typography }) => ({
  figures: { flexDirection: 'row', gap: spacing.md },
  stackedFigures: { gap: spacing.md },
  aRate: { width: '53%' },
  gpa: { flexGrow: 1, flexShrink: 0 },
  unsupportedFigure: { flex: 1 },
  divider: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
  value: { minHeight: typography.hero.lineHeight, justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
