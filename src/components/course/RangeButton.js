import { describeTermsInRange } from '@gradeline/domain/summaryText';
import { createCustomRange, listPresetRanges, listTerms } from '@gradeline/domain/termRanges';
import { useState } from 'react';

import { useSchool } from '../../navigation/SchoolContext.js';
import { OptionList } from '../common/OptionSheet.js';
import { Sheet } from '../common/Sheet.js';
import { TextButton } from '../common/TextButton.js';

import { TermGrid } from './TermGrid.js';

const CUSTOM_LABEL = 'Custom';

function PresetList({ terms, range, onSelectRange, onSelectCustom }) {
  const presets = listPresetRanges(useSchool());
  const options = [
    ...presets.map((preset) => ({
      value: preset.kind,
      label: preset.label,
      description: describeTermsInRange(terms, preset),
    })),
    {
      value: 'custom',
      label: CUSTOM_LABEL,
      description: range.kind === 'custom' ? range.label : 'Choose a first and a last term',
    },
  ];

  function selectKind(selectedKind) {
    if (selectedKind === 'custom') onSelectCustom();
    else onSelectRange(presets.find(({ kind }) => kind === selectedKind));
  }

  return <OptionList options={options} selectedValue={range.kind} onSelect={selectKind} />;
}

/** `step` is `{ isCustom, firstTerm }`: the presets, then a custom range's first and last term. */
function RangeStep({ course, range, step, onChangeStep, onSelectRange }) {
  const terms = listTerms(course.gradeGroups);
  const { isCustom, firstTerm } = step;
  if (!isCustom) {
    return (
      <PresetList
        terms={terms}
        range={range}
        onSelectRange={onSelectRange}
        onSelectCustom={() => onChangeStep({ isCustom: true })}
      />
    );
  }
  if (!firstTerm) {
    return (
      <TermGrid terms={terms} onSelect={(term) => onChangeStep({ isCustom, firstTerm: term })} />
    );
  }
  return (
    <TermGrid
      terms={terms.slice(terms.indexOf(firstTerm))}
      onSelect={(lastTerm) => onSelectRange(createCustomRange(firstTerm, lastTerm))}
    />
  );
}

function getStepTitle({ isCustom, firstTerm }) {
  if (!isCustom) return 'Terms to include';
  return firstTerm ? `From ${firstTerm} to which term?` : 'From which term?';
}

/** Shows the term range and opens a sheet to change it. */
export function RangeButton({ course, range, onChange }) {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [step, setStep] = useState({ isCustom: false });

  function openSheet() {
    setStep({ isCustom: false });
    setIsSheetVisible(true);
  }

  function selectRange(selectedRange) {
    setIsSheetVisible(false);
    onChange(selectedRange);
  }

  return (
    <>
      <TextButton
        label={range.kind === 'custom' ? CUSTOM_LABEL : range.label}
        aria-label={`Term range: ${range.label}`}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={getStepTitle(step)}
        onClose={() => setIsSheetVisible(false)}
      >
        <RangeStep
          course={course}
          range={range}
          step={step}
          onChangeStep={setStep}
          onSelectRange={selectRange}
        />
      </Sheet>
    </>
  );
}
