import { standardSchemaResolver } from '@hookform/resolvers/standard-schema';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod/v3';

import { SubmitErrorNotice } from '@/components/query';
import {
  Button,
  ButtonRow,
  Checkbox,
  Field,
  FormScreen,
  FormTextField,
  ListGroup,
  ListRow,
  StackHeader,
  useConfirm,
} from '@/components/ui';
import { useToday } from '@/lib/clock';
import { createTextSchema, setSubmitError } from '@/lib/forms';
import { playHaptic } from '@/lib/haptics';

import { ItemHeading } from '../components/ItemHeading';
import { ItemTypeQuestion } from '../components/ItemTypeQuestion';
import { useLogEvent } from '../history/useLogEvent';
import { GEAR_LIMITS } from '../limits';
import type { GearItem } from '../types';
import { useSelection } from '../useSelection';
import { listInspectionChecks } from './checks';

export type InspectionResult = 'inspection_passed' | 'inspection_failed';

const noteSchema = z.object({ note: createTextSchema(GEAR_LIMITS.eventNoteLength) });

interface InspectionStepProps {
  item: GearItem;
  /** The position in a full inspection, such as "3 of 12". */
  progressText?: string;
  /** Adds Skip. */
  onSkip?: () => void;
  /** Called once the result is queued. */
  onResult: (result: InspectionResult) => void;
}

/** The checks of one item. It can pass only once all of them are ticked. */
export function InspectionStep({
  item,
  progressText,
  onSkip,
  onResult,
}: InspectionStepProps): ReactElement {
  const today = useToday();
  const confirm = useConfirm();
  const logEvent = useLogEvent();
  const { selectedIds: tickedChecks, toggleId: toggleCheck } = useSelection();
  const form = useForm({
    resolver: standardSchemaResolver(noteSchema),
    defaultValues: { note: '' },
  });
  const { isSubmitting } = form.formState;
  const checks = listInspectionChecks(item.gearType);

  function submitResult(kind: InspectionResult): Promise<void> {
    return form.handleSubmit(async ({ note }) => {
      try {
        await logEvent(item, { kind, occurredOn: today, note });
        playHaptic(kind === 'inspection_passed' ? 'success' : 'warning');
        onResult(kind);
      } catch (error) {
        setSubmitError(form, error);
      }
    })();
  }

  async function confirmFailure(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Retire ${item.name}?`,
      message:
        item.quantity > 1
          ? `All ${item.quantity} will be marked retire. If only some failed, split those off first.`
          : 'It will be marked retire on every list.',
      confirmLabel: 'Retire',
      isDestructive: true,
    });
    if (isConfirmed) await submitResult('inspection_failed');
  }

  return (
    <FormScreen
      header={
        <StackHeader
          title="Inspect"
          subtitle={progressText}
          actions={onSkip && <Button label="Skip" variant="text" size="small" onPress={onSkip} />}
        />
      }
      footer={
        <ButtonRow>
          <Button
            label="Failed"
            variant="dangerSecondary"
            disabled={isSubmitting}
            onPress={confirmFailure}
          />
          <Button
            label="Passed"
            disabled={!checks.every((check) => tickedChecks.has(check))}
            isLoading={isSubmitting}
            onPress={() => submitResult('inspection_passed')}
          />
        </ButtonRow>
      }
    >
      <SubmitErrorNotice control={form.control} />
      <ItemHeading item={item} today={today} />
      <ItemTypeQuestion item={item} />
      <Field
        label={
          item.quantity > 1 ? `Tick what is true of all ${item.quantity}` : 'Tick what is true'
        }
        hint="If in doubt, retire it. The maker’s instructions come first."
      >
        <ListGroup>
          {checks.map((check) => (
            <ListRow
              key={check}
              title={check}
              role="checkbox"
              isChecked={tickedChecks.has(check)}
              leading={<Checkbox isChecked={tickedChecks.has(check)} />}
              onPress={() => toggleCheck(check)}
            />
          ))}
        </ListGroup>
      </Field>
      <FormTextField
        control={form.control}
        name="note"
        label="Note"
        placeholder="Only you see this"
      />
    </FormScreen>
  );
}
