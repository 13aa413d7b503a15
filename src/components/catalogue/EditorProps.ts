/** A dialog that edits the record with this id, or adds one. */
export interface EditorProps {
  id?: string;
  onSaved?(id: string): void;
  onClose(): void;
}
