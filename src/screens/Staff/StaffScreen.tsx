import { isLastOwner, type Role, ROLES, type StaffMember } from '@baytill/domain';
import { Fragment, useState } from 'react';
import { Button, EmptyState, RowGroup, Screen, SectionTitle } from '../../components';
import { FromServer } from '../../components/states/FromServer';
import { useListStaffQuery } from '../../services/staffService';
import { layout } from '../../styles/layout';
import { MemberDialog } from './components/MemberDialog';
import { MemberRow } from './components/MemberRow';

const HEADINGS: Record<Role, string> = { owner: 'Owners', advisor: 'Service advisors', cashier: 'Cashiers' };

export function StaffScreen() {
  const listing = useListStaffQuery();
  const [editing, setEditing] = useState<{ member?: StaffMember; lastOwner?: boolean }>();
  const add = <Button icon="person-add-outline" label="Add staff" onPress={() => setEditing({})} style={layout.fill} />;
  return (
    <Screen title="Staff" footer={listing.isSuccess && add}>
      <FromServer from={listing} purpose="see and change your staff">
        {staff => (
          <>
            {ROLES.map(role => ({ role, members: staff.filter(member => member.role === role) }))
              .filter(({ members }) => members.length > 0)
              .map(({ role, members }) => (
                <Fragment key={role}>
                  <SectionTitle title={HEADINGS[role]} count={members.length} />
                  <RowGroup>
                    {members.map(member => (
                      <MemberRow
                        key={member.id}
                        member={member}
                        onPress={() => setEditing({ member, lastOwner: isLastOwner(staff, member) })}
                      />
                    ))}
                  </RowGroup>
                </Fragment>
              ))}
            {staff.length === 1 && (
              <EmptyState
                icon="people-outline"
                title="Add your first colleague."
                message="Everyone signs in with their own e-mail, so each sale and work order names who made it."
              />
            )}
          </>
        )}
      </FromServer>
      {editing && <MemberDialog {...editing} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
