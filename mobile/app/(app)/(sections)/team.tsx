import { rolesManagedBy, type Membership } from '@rigyard/core';
import { useState, type ReactElement } from 'react';
import { withPermission } from '@/components/navigation/withPermission';
import { MemberRow } from '@/components/team/MemberRow';
import { TeamSheet, type TeamTask } from '@/components/team/TeamSheet';
import { YardButton, YardList, YardScreen } from '@/components/ui';
import { useMembers } from '@/hooks/team';
import { useBusiness, useUser } from '@/hooks/use-session';

/** An open sheet follows its member, whose role someone else may change. */
function withLatest(task: TeamTask, members: Membership[]): TeamTask {
  if (!('member' in task)) return task;
  return { ...task, member: members.find(({ id }) => id === task.member.id) ?? task.member };
}

function TeamScreen(): ReactElement {
  const { business, role } = useBusiness();
  const user = useUser();
  const members = useMembers();
  const [task, setTask] = useState<TeamTask>();
  return (
    <YardScreen
      scroll={false}
      eyebrow={business?.name}
      title="Team"
      actions={
        <YardButton small icon="add" label="Invite" onPress={() => setTask({ step: 'invite' })} />
      }
    >
      <YardList
        list={members}
        minColumnWidth={380}
        empty={{ icon: 'people-outline', title: 'Nobody yet', message: 'Invite your crew.' }}
        renderItem={(member) => (
          <MemberRow
            member={member}
            isMe={member.userId === user?.id}
            onPress={
              rolesManagedBy(role).includes(member.role)
                ? () => setTask({ step: 'change', member })
                : undefined
            }
          />
        )}
      />
      {task && <TeamSheet task={withLatest(task, members.items)} onNext={setTask} />}
    </YardScreen>
  );
}

export default withPermission('team.manage', TeamScreen);
