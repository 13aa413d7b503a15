import { SectionTitle, Txt } from '../../../components';

export const CountedTitle = ({ title, count }: { title: string; count: number }) => (
  <SectionTitle title={title}>
    <Txt size={14} tone="muted">
      {count}
    </Txt>
  </SectionTitle>
);
