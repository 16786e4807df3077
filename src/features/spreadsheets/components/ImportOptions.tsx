import type { ReactElement } from 'react';

import { ListGroup, SwitchRow, TextField } from '@/components/ui';
import { formatCount } from '@/lib/text';

import type { ImportForm } from '../useImportForm';

interface ImportOptionsProps {
  form: ImportForm;
  defaultKitName: string;
}

export function ImportOptions({ form, defaultKitName }: ImportOptionsProps): ReactElement {
  const { matchCount, kitName, existingKit } = form;
  return (
    <>
      <ListGroup>
        {matchCount > 0 && (
          <SwitchRow
            title={`Match ${formatCount(matchCount, 'item')} you own`}
            subtitle="By serial number, else by name"
            value={form.shouldMatch}
            onChange={form.setShouldMatch}
          />
        )}
        <SwitchRow
          title="Also save as a kit"
          subtitle="Add the whole list to an outing in one tap"
          value={kitName !== null}
          onChange={(hasKit) => {
            form.setKitName(hasKit ? defaultKitName : null);
          }}
        />
      </ListGroup>
      {kitName !== null && (
        <TextField
          label="Kit name"
          value={kitName}
          hint={
            existingKit &&
            `Replaces the ${formatCount(existingKit.items.length, 'item')} in your kit of this name.`
          }
          error={form.kitNameError}
          onChangeText={form.setKitName}
        />
      )}
    </>
  );
}
