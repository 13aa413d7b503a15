import { formatNumber, type ImportPreview, type PreviewRow, type RowProblem } from '@baytill/domain';
import { View } from 'react-native';
import { Money, Row, Tap, type Tone, Txt } from '../../../components';
import { announceSelected } from '../../../components/basics/announceSelected';
import { useShop } from '../../../redux/hooks';
import { layout } from '../../../styles/layout';
import { styles } from '../styles';

export const OUTCOMES = [
  { key: 'added', label: 'To add', tone: 'good', none: 'Nothing in this file is new.' },
  { key: 'changed', label: 'To change', tone: 'info', none: 'Nothing in your shop will change.' },
  { key: 'skipped', label: 'To skip', tone: 'ink', none: 'No row is skipped.' },
  { key: 'problems', label: 'Problems', tone: 'bad', none: 'Every row was read without a problem.' },
] as const satisfies readonly { key: keyof ImportPreview; label: string; tone: Tone; none: string }[];

export type Outcome = (typeof OUTCOMES)[number];

interface OutcomeTilesProps {
  preview: ImportPreview;
  chosen: Outcome;
  onChoose(outcome: Outcome): void;
}

/** The four counts. Each opens its rows below. */
export function OutcomeTiles({ preview, chosen, onChoose }: OutcomeTilesProps) {
  const { locale } = useShop();
  return (
    <View style={styles.tiles}>
      {OUTCOMES.map(outcome => {
        const { count } = preview[outcome.key];
        return (
          <Tap
            key={outcome.key}
            aria-label={`${outcome.label}: ${formatNumber(count, locale)}`}
            {...announceSelected(outcome === chosen)}
            onPress={() => onChoose(outcome)}
            style={[styles.tile, outcome === chosen && styles.chosenTile]}
          >
            <Txt
              size={18}
              weight="bold"
              tone={count > 0 ? outcome.tone : 'slate'}
              figures
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {formatNumber(count, locale)}
            </Txt>
            <Txt size={12} weight="medium" tone="slate" align="center">
              {outcome.label}
            </Txt>
          </Tap>
        );
      })}
    </View>
  );
}

export function OutcomeRow({ entry }: { entry: PreviewRow | RowProblem }) {
  const number = (
    <Txt size={12} weight="medium" tone={'message' in entry ? 'bad' : 'muted'} figures style={styles.rowNumber}>
      Row {entry.row}
    </Txt>
  );
  if ('message' in entry) {
    return (
      <View accessible style={styles.problem}>
        {number}
        <Txt size={14} style={layout.fill}>
          {entry.message}
        </Txt>
      </View>
    );
  }
  const amount =
    entry.amount === null ? (
      <Txt size={14} tone="muted">
        Open price
      </Txt>
    ) : (
      entry.amount !== undefined && <Money amount={entry.amount} />
    );
  return <Row leading={number} title={entry.name || 'No name'} detail={entry.detail} trailing={amount} />;
}
