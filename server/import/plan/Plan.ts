import {
  type AnyRecord,
  type CommandContext,
  formatNumber,
  type ImportPreview,
  isDeleted,
  type PreviewRow,
} from '@baytill/domain';
import type { Reading } from '../read/readImport';
import { SKIPPED } from '../read/RowCells';
import { derivedId, differences, type Edit } from './edits';

const ROWS_SHOWN = 200;
const PROBLEMS_SHOWN = 5000;

const EXTRAS = {
  Vehicle: ['vehicle', 'vehicles'],
  Adjustment: ['opening balance', 'opening balances'],
  StockEntry: ['stock level', 'stock levels'],
  Category: ['new category', 'new categories'],
  Tax: ['new tax', 'new taxes'],
  ModifierGroup: ['new modifier group', 'new modifier groups'],
};

const firstOf = <T extends { row: number }>(entries: T[], most: number) => ({
  count: entries.length,
  first: entries.sort((a, b) => a.row - b.row).slice(0, most),
});

/** What an import would do to a shop. The preview shows it, and Confirm carries it out. */
export class Plan {
  /** The edits of one step are stored together or not at all. */
  readonly steps: Edit[][] = [];
  readonly notes = new Set<string>();
  recountable = 0;
  readonly ctx: CommandContext;
  readonly reading: Reading;
  private readonly rows: Record<'added' | 'changed' | 'same', PreviewRow[]> = { added: [], changed: [], same: [] };
  private readonly extras = new Map<keyof typeof EXTRAS, number>();

  constructor(ctx: CommandContext, reading: Reading) {
    this.ctx = ctx;
    this.reading = reading;
  }

  idOf = (...identity: (string | number)[]) => derivedId(this.ctx.shop.id, ...identity);

  count(extra: keyof typeof EXTRAS): void {
    this.extras.set(extra, (this.extras.get(extra) ?? 0) + 1);
  }

  problem(row: number, message: string): undefined {
    this.reading.problems.push({ row, message });
  }

  skip(row: number, name: string, cause: string): undefined {
    this.reading.skipped.push({ row, name });
    this.problem(row, `${cause} ${SKIPPED}`);
  }

  /** Takes an item or a customer. Each of `others` is an edit that goes with it, under the words for it. */
  take(shown: PreviewRow, edit: Edit, stored: AnyRecord | undefined, others: [string, Edit][], names: object): void {
    const fields = stored && !isDeleted(stored) ? differences(edit, stored) : undefined;
    if (fields?.length === 0 && others.length === 0) {
      this.rows.same.push({ ...shown, detail: 'Already in your shop' });
      return;
    }
    this.steps.push([edit, ...others.map(([, other]) => other)]);
    if (fields) {
      const what = [...fields.map(([field]) => names[field as keyof object]), ...others.map(([words]) => words)];
      this.rows.changed.push({ ...shown, detail: what.slice(0, 20).join(', ') });
    } else {
      this.rows.added.push(shown);
    }
  }

  preview(): ImportPreview {
    const { till, headings, columns, unmatched, notes, problems, skipped } = this.reading;
    const { added, changed, same } = this.rows;
    return {
      till,
      headings,
      columns,
      unmatched,
      added: firstOf(added, ROWS_SHOWN),
      changed: firstOf(changed, ROWS_SHOWN),
      skipped: firstOf([...same, ...skipped.map(row => ({ ...row, detail: 'Has a problem' }))], ROWS_SHOWN),
      problems: firstOf(problems, PROBLEMS_SHOWN),
      extras: [...this.extras].map(
        ([extra, count]) => `${formatNumber(count, this.ctx.shop.locale)} ${EXTRAS[extra][count === 1 ? 0 : 1]}`,
      ),
      notes: [...notes, ...this.notes],
      recountable: this.recountable,
    };
  }
}
