import { type Author, ROLE_NAMES } from '@baytill/domain';
import { Initials } from '../basics/Initials';
import { Row, type RowProps } from '../list/Row';

export const PersonRow = ({ person, ...row }: { person: Author } & Pick<RowProps, 'trailing' | 'onPress'>) => (
  <Row leading={<Initials name={person.name} />} title={person.name} detail={ROLE_NAMES[person.role]} {...row} />
);
