import type { Role, StaffMember } from '@baytill/domain';
import { type IconName, Row } from '../../../components';
import { useAppSelector } from '../../../redux/hooks';
import { selectAuthor } from '../../../redux/selectors/session';

const ICONS: Record<Role, IconName> = { owner: 'key-outline', advisor: 'construct-outline', cashier: 'cash-outline' };

export function MemberRow({ member: { id, name, email, role }, onPress }: { member: StaffMember; onPress(): void }) {
  const isMe = useAppSelector(selectAuthor).id === id;
  return <Row icon={ICONS[role]} title={isMe ? `${name} (you)` : name} detail={email} onPress={onPress} />;
}
