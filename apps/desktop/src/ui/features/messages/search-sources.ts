import { IoPeople } from 'react-icons/io5';
import { api } from '../../api';
import type { SearchSource } from '../../app';
import { createPeopleSearch, describeNumber, getAvatarUrl } from '../contacts/people';
import { openConversation, openNewMessage } from './routes';

const RESULT_COUNT = 8;

export const conversationSource: SearchSource = {
  label: 'Conversations',
  feature: 'messages',
  async search(query, { pairingId, signal }) {
    const conversations = await api.messages.listConversations.query(
      { pairingId, query, limit: RESULT_COUNT },
      { signal },
    );
    return conversations.map(({ id, title, snippet, participants: [person, ...others] }) => ({
      id,
      title,
      subtitle: snippet,
      ...(person && others.length === 0
        ? { imageUrl: getAvatarUrl(pairingId, person) }
        : { icon: IoPeople }),
      onSelect: () => openConversation(id),
    }));
  },
};

export const contactSource: SearchSource = {
  label: 'Contacts',
  feature: 'messages',
  search: createPeopleSearch(RESULT_COUNT, (person, pairingId) => ({
    title: person.displayName,
    subtitle: person.isContact ? describeNumber(person) : 'Send a text to this number',
    imageUrl: getAvatarUrl(pairingId, person),
    onSelect: () => openNewMessage(person.address),
  })),
};
