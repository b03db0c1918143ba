import { useState } from 'react';
import { inviteeEmailsSchema } from '../../../functions/domain/viewings.js';
import { addInvitees, isEntryComplete } from '../../utils/inviteeList.js';
import { useSession } from '../useSession.js';

const EMPTY_LIST = { emails: [], text: '', errorMessage: null };

/** The state of the invitee field: `emails` as chips, and the `text` that is being typed. */
export function useInviteeList(invitedEmails = []) {
  const { email } = useSession();
  const [list, setList] = useState(EMPTY_LIST);
  const options = { ownEmail: email?.toLowerCase(), invitedEmails };
  const completedList = addInvitees(list, options);

  return {
    ...list,
    totalCount: invitedEmails.length + list.emails.length,
    /** Counts a valid address that is still in the text field. */
    sendCount: completedList.emails.length,
    isDirty: list.emails.length > 0 || list.text !== '',

    changeText(text) {
      const editedList = { emails: list.emails, text, errorMessage: null };
      setList(isEntryComplete(list.text, text) ? addInvitees(editedList, options) : editedList);
    },
    addText: () => setList(completedList),
    removeEmail: (removedEmail) =>
      setList({
        ...list,
        emails: list.emails.filter((item) => item !== removedEmail),
        errorMessage: null,
      }),
    reset: () => setList(EMPTY_LIST),

    /** Adds the typed text, then returns the addresses, or null after showing an error. */
    validate() {
      const result = inviteeEmailsSchema.safeParse(completedList.emails);
      const errorMessage = completedList.errorMessage ?? result.error?.issues[0].message ?? null;
      setList({ ...completedList, errorMessage });
      return errorMessage ? null : result.data;
    },
  };
}
