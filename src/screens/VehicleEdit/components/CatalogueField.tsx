import { createSearch } from '@baytill/domain';
import { useCallback, useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Chips, type Choice, IconButton, PickerDialog, Row, TextField } from '../../../components';
import { layout } from '../../../styles/layout';
import type { VehicleForm } from '../hooks/useVehicleForm';
import { styles } from '../styles';

const MOST_SUGGESTED = 6;
const search = createSearch<Choice<string>>(({ label }) => [label]);

interface CatalogueFieldProps {
  form: VehicleForm;
  name: 'make' | 'model';
  label: string;
  /** The likeliest first. */
  offered: readonly string[];
}

/** Free text, with the catalogue's matches under it and its whole list a tap away. */
export function CatalogueField({ form, name, label, offered }: CatalogueFieldProps) {
  const typed = useWatch({ control: form.control, name }).trim();
  const [browsing, setBrowsing] = useState(false);
  const choices = useMemo(() => offered.map(value => ({ value, label: value })), [offered]);
  const find = useCallback((query: string) => search(choices, query), [choices]);
  const matches = typed && !offered.includes(typed) ? find(typed).slice(0, MOST_SUGGESTED) : [];
  const take = (value: string) => {
    form.setValue(name, value, { shouldDirty: true });
    setBrowsing(false);
  };
  const asTyped = (query: string) =>
    query ? (
      <Row icon="create-outline" title={`Use “${query}”`} tone="brand" trailing={null} onPress={() => take(query)} />
    ) : null;

  return (
    <View>
      <View style={styles.withButton}>
        <TextField form={form} name={name} label={label} kind="name" style={layout.fill} />
        {offered.length > 0 && (
          <View style={styles.besideInput}>
            <IconButton icon="list" label={`Choose a ${name}`} filled onPress={() => setBrowsing(true)} />
          </View>
        )}
      </View>
      {matches.length > 0 && <Chips choices={matches} onChange={take} />}
      {browsing && (
        <PickerDialog
          title={label}
          placeholder={`Search or type a ${name}`}
          find={find}
          describe={choice => ({ title: choice.label })}
          extra={asTyped}
          onPick={choice => take(choice.value)}
          onClose={() => setBrowsing(false)}
        />
      )}
    </View>
  );
}
