import { formatCourseCode } from '@gradeline/domain/courseCodes';
import { formatCount, formatPercentage } from '@gradeline/domain/formatting';
import { isCourseDormant } from '@gradeline/domain/searchResults';
import { getCourseTitle } from '@gradeline/domain/summaryText';
import {
  NO_LETTER_GRADES_TEXT,
  TOO_FEW_STUDENTS_TEXT,
  UNSUPPORTED_FIGURE_TEXT,
  getSupportedARate,
} from '@gradeline/domain/supportedFigures';
import { memo } from 'react';
import { View } from 'react-native';

import { useSchool } from '../../navigation/SchoolContext.js';
import { useIsTextLarge } from '../../theme/useFontScale.js';
import { createStylesHook, useTheme } from '../../theme/useTheme.js';
import { StackedBar } from '../charts/StackedBar.js';
import { AdaptiveRow } from '../common/AdaptiveRow.js';
import { AppText, Caption } from '../common/AppText.js';
import { Icon } from '../common/Icon.js';
import { Tag } from '../common/Tag.js';
import { Touchable } from '../common/Touchable.js';

function describeGradedCount({ hasTooFewGraded, totalGraded }) {
  if (hasTooFewGraded) return TOO_FEW_STUDENTS_TEXT;
  return totalGraded === 0 ? NO_LETTER_GRADES_TEXT : `${formatCount(totalGraded)}\u00a0graded`;
}

function ARateFigure({ text, isSupported }) {
  const styles = useStyles();
  const isTextLarge = useIsTextLarge();
  const columnStyle = [styles.figureColumn, !isSupported && styles.unsupportedColumn];
  return (
    <View style={isTextLarge ? styles.figureLine : columnStyle}>
      {isSupported ? (
        <AppText variant="heading" style={!isTextLarge && styles.aRate}>
          {text}
        </AppText>
      ) : (
        <Caption variant="small" style={!isTextLarge && styles.unsupportedFigure}>
          {text}
        </Caption>
      )}
      <Caption>A rate</Caption>
    </View>
  );
}

/** A search result or listed course. `onPress` receives the course. */
export const CourseRow = memo(function CourseRow({ course, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const school = useSchool();
  const code = formatCourseCode(course);
  const aRate = getSupportedARate(course);
  const details = [getCourseTitle(course), describeGradedCount(course)].filter(Boolean);
  const lastTaughtText = isCourseDormant(course, school) && `Last taught ${course.lastTerm}`;
  const aRateText = aRate === null ? UNSUPPORTED_FIGURE_TEXT : formatPercentage(aRate);
  const label = [code, ...details, `A rate ${aRateText}`, lastTaughtText, course.isSaved && 'saved']
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable aria-label={label} onPress={() => onPress(course)}>
      <View style={styles.row}>
        <AdaptiveRow
          alignItems="flex-start"
          trailing={<ARateFigure text={aRateText} isSupported={aRate !== null} />}
        >
          <View style={styles.codeLine}>
            <AppText variant="bodyStrong" style={styles.code}>
              {code}
            </AppText>
            {course.isSaved && (
              <Icon name="bookmarkFilled" size={15} color={colors.secondaryText} />
            )}
            {lastTaughtText && <Tag label={lastTaughtText} tone="warning" />}
          </View>
          <Caption>{details.join(' · ')}</Caption>
        </AdaptiveRow>
        {aRate !== null && <StackedBar counts={course} />}
      </View>
    </Touchable>
  );
});

const useStyles = createStylesHook(({ spacing, typography }) => ({
  row: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.md,
  },
  codeLine: {
    minHeight: typography.heading.lineHeight,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  code: { flexShrink: 1 },
  figureColumn: { maxWidth: '40%', alignItems: 'flex-end' },
  figureLine: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  // Aligns the serif figure's baseline with the code's.
  aRate: { top: spacing.xs / 2 },
  unsupportedColumn: { maxWidth: '31%' },
  unsupportedFigure: { maxWidth: '100%', textAlign: 'right', marginTop: spacing.sm },
}));
