import { EMPLOYER_STAGES, STAGES, type EmployerStage } from '@portal/domain/applications';
import { formatInteger } from '@portal/domain/numbers';
import { useState, type ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { Checkbox } from '@/ui/form/checkbox';
import { Row } from '@/ui/layout';
import { OptionSheet } from '@/ui/option-sheet';
import { MutedText } from '@/ui/text';
import { sumStageCounts } from './desk-data';
import { getMovableStages, MoveSheet, type MoveTarget } from './move-sheet';
import type { Selection } from './use-selection';

const useStrings = createStringsHook('selectionBar', {
  selectAll: 'Select all {{total}}',
  move: 'Move {{total}} to…',
  final: 'Their stage is final',
});

interface SelectionBarProps {
  selection: Selection;
  /** The number of applicants that match the filter. */
  matchCount: number;
}

export function SelectionBar({ selection, matchCount }: SelectionBarProps): ReactNode {
  const t = useStrings();
  const [isChoosing, setIsChoosing] = useState(false);
  // The target is copied, so that an applicant who arrives while the sheet is open is not moved.
  const [move, setMove] = useState<{ stage: EmployerStage; target: MoveTarget }>();
  const { target } = selection;
  const selectedCount = sumStageCounts(target.stageCounts);
  const nextStages = EMPLOYER_STAGES.filter((stage) => getMovableStages(target, stage).length > 0);
  const moveLabel = t('move', { total: formatInteger(selectedCount) });
  return (
    <>
      {matchCount > 0 && (
        <Row wrap justify="space-between" style={{ paddingLeft: 27, paddingRight: 16 }}>
          <Checkbox
            label={t('selectAll', { total: formatInteger(matchCount) })}
            isChecked={selection.isAll}
            onChange={selection.selectAll}
          />
          {selectedCount > 0 && nextStages.length === 0 && <MutedText>{t('final')}</MutedText>}
          {nextStages.length > 0 && (
            <Button label={moveLabel} requiresNetwork onPress={() => setIsChoosing(true)} />
          )}
        </Row>
      )}
      {isChoosing && (
        <OptionSheet
          title={moveLabel}
          options={nextStages.map((value) => ({ value, label: STAGES.getLabel(value) }))}
          values={[]}
          onChange={([stage]) => setMove(stage && { stage, target })}
          onClose={() => setIsChoosing(false)}
        />
      )}
      {move && (
        <MoveSheet
          {...move}
          onMoved={() => selection.selectAll(false)}
          onClose={() => setMove(undefined)}
        />
      )}
    </>
  );
}
