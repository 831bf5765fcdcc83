import { Card, ListRow, RowGroup, SwitchRow, TextField } from '@/components/ui';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import {
  type ChannelInput,
  MAX_CHANNEL_DESCRIPTION_LENGTH,
  MAX_CHANNEL_TITLE_LENGTH,
} from '@/services/conversations/channelInput';

interface ChannelFieldsProps {
  input: ChannelInput;
  titleError?: string;
  onChange: (changes: Partial<ChannelInput>) => void;
}

export function ChannelFields({ input, titleError, onChange }: ChannelFieldsProps) {
  const role = useCurrentUser().data?.role;

  return (
    <>
      <TextField
        label="Name"
        placeholder="night-shift"
        value={input.title}
        onChangeText={(title) => onChange({ title })}
        error={titleError}
        maxLength={MAX_CHANNEL_TITLE_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
      />
      <TextField
        label="Description (optional)"
        placeholder="What is this channel for?"
        value={input.description}
        onChangeText={(description) => onChange({ description })}
        maxLength={MAX_CHANNEL_DESCRIPTION_LENGTH}
        multiline
      />
      <RowGroup>
        <ListRow
          icon="hash"
          title="Public"
          subtitle="Any colleague can join"
          isSelected={!input.isPrivate}
          onPress={() => onChange({ isPrivate: false })}
        />
        <ListRow
          icon="lock"
          title="Private"
          subtitle="Only people who are added"
          isSelected={input.isPrivate}
          onPress={() => onChange({ isPrivate: true })}
        />
      </RowGroup>
      {(role === 'hr' || role === 'admin') && (
        <Card>
          <SwitchRow
            icon="volume-2"
            title="Announcements only"
            subtitle="Only HR and administrators post. Members can reply and react."
            isOn={input.isAnnouncement}
            onChange={(isAnnouncement) => onChange({ isAnnouncement })}
          />
        </Card>
      )}
    </>
  );
}
