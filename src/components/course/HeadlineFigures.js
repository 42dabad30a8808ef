import { describeBaseline } from '@gradeline/domain/figureExplanations';
import { FIGURE_LABELS, describeFigureValue } from '@gradeline/domain/supportedFigures';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { AppText, Caption, Emphasis } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';

import { FigureButton } from './FigureButton.js';

function HeadlineFigure({ figureName, summary, course, department, style }) {
  const styles = useStyles();
  const { colors } = useTheme();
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
          <AppText variant="hero">{valueText}</AppText>
        ) : (
          <AppText variant="figure">
            <Emphasis>{valueText}</Emphasis>
          </AppText>
        )}
      </View>
      <View style={styles.caption}>
        <Caption>{FIGURE_LABELS[figureName]}</Caption>
        <Icon name="info" size={15} color={colors.secondaryText} />
      </View>
      {baseline && <Caption>{baseline}</Caption>}
    </FigureButton>
  );
}

/** The course's A rate and GPA. `department` gives the baseline and may be undefined. */
export function HeadlineFigures({ summary, course, department }) {
  const styles = useStyles();
  const figureProps = { summary, course };
  return (
    <View style={styles.figures}>
      <HeadlineFigure
        {...figureProps}
        figureName="aRate"
        department={department}
        style={summary.aRate === null ? styles.flexibleFigure : styles.aRate}
      />
      <View style={styles.divider} />
      <HeadlineFigure
        {...figureProps}
        figureName="gpa"
        style={summary.gpa === null ? styles.flexibleFigure : styles.gpa}
      />
    </View>
  );
}

const useStyles = createStylesHook(({ colors, spacing, typography }) => ({
  figures: { flexDirection: 'row', gap: spacing.md },
  aRate: { flexGrow: 0, flexShrink: 1, minWidth: '53%' },
  gpa: { flexGrow: 1, flexShrink: 0 },
  flexibleFigure: { flex: 1 },
  divider: { width: 1, marginVertical: spacing.xs, backgroundColor: colors.border },
  value: { minHeight: typography.hero.lineHeight, justifyContent: 'center' },
  caption: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
}));
