import { defineTexts } from '../define-texts';

export const { translate: messageTitle } = defineTexts('messageTitles', {
  en: {
    messages: 'Messages',
    newThread: 'New message',
    newGroup: 'New group',
    details: 'Conversation details',
    queuedMessage: 'Message',
    queuedAcknowledgement: 'Acknowledgement',
  },
  es: {
    messages: 'Mensajes',
    newThread: 'Nuevo mensaje',
    newGroup: 'Nuevo grupo',
    details: 'Detalles de la conversación',
    queuedMessage: 'Mensaje',
    queuedAcknowledgement: 'Confirmación de aviso',
  },
});
