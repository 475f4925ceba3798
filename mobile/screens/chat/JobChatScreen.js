import { getReadOnlyReason } from '@embossa/domain/chat.js';
import { useNavigation } from '@react-navigation/native';
import { Composer } from '../../components/chat/Composer.js';
import { MessageList } from '../../components/chat/MessageList.js';
import { Header } from '../../components/common/Header.js';
import { Divider } from '../../components/common/Layout.js';
import { MenuButton } from '../../components/common/MenuButton.js';
import { Notice } from '../../components/common/Notice.js';
import { PersonRow } from '../../components/common/PersonRow.js';
import { Screen } from '../../components/common/Screen.js';
import { Text } from '../../components/common/Text.js';
import { Touchable } from '../../components/common/Touchable.js';
import { JobLoader } from '../../components/job/JobLoader.js';
import { useSafetyMenu } from '../../components/safety/useSafetyMenu.js';
import { getOtherParty } from '../../utils/jobStatusText.js';
import { formatJobTime, joinDetails } from '../../utils/labels.js';

function JobChat({ job, now }) {
  const navigation = useNavigation();
  const person = getOtherParty(job);
  const { safetyActions, safetySheets } = useSafetyMenu({
    target: { targetType: 'profile', targetId: person.id },
    person,
  });
  const readOnlyReason = getReadOnlyReason(job, now);
  const openJob = () => navigation.navigate('JobDetail', { jobId: job.id }, { pop: true });

  const header = (
    <>
      <Header
        right={
          <MenuButton
            actions={[
              { icon: 'briefcase-outline', title: 'View job', onPress: openJob },
              ...safetyActions,
            ]}
          />
        }
      >
        <Touchable onPress={openJob}>
          <PersonRow person={person}>
            <Text variant="caption" numberOfLines={1}>
              {joinDetails(job.documentType, formatJobTime(job, now))}
            </Text>
          </PersonRow>
        </Touchable>
      </Header>
      <Divider />
    </>
  );
  const footer = readOnlyReason ? (
    <Notice icon="lock-closed-outline" title="This chat is read-only" text={readOnlyReason} />
  ) : (
    <Composer job={job} />
  );
  return (
    <Screen
      header={header}
      footer={footer}
      offlineConsequence="Messages send when you're back. Files need a connection."
    >
      <MessageList job={job} now={now} />
      {safetySheets}
    </Screen>
  );
}

export function JobChatScreen({ route }) {
  return (
    <JobLoader
      title="Chat"
      jobId={route.params.jobId}
      isApplicable={(job) => job.acceptedOfferId}
      Content={JobChat}
    />
  );
}
