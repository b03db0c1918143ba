import { PROJECT_ID } from '../stack/addresses.js';

const SUBJECTS = {
  VERIFY_EMAIL: 'Verify your e-mail address',
  PASSWORD_RESET: 'Reset your password',
};

const firstSeenTimes = new Map();

/** The Auth emulator sends no mail. This lists its unused links in the shape of a message. */
export async function listAuthMessages({ authUrl }) {
  const response = await fetch(`${authUrl}/emulator/v1/projects/${PROJECT_ID}/oobCodes`);
  const { oobCodes } = await response.json();

  return oobCodes.map(({ oobCode, oobLink, email, requestType }) => {
    if (!firstSeenTimes.has(oobCode)) firstSeenTimes.set(oobCode, Date.now());
    return {
      id: oobCode,
      receivedAt: firstSeenTimes.get(oobCode),
      recipients: [email],
      from: 'Firebase Authentication',
      subject: SUBJECTS[requestType] ?? requestType,
      authAction: { requestType, link: oobLink },
      attachments: [],
    };
  });
}
