import { useEffect, useState } from 'react';
import { TEST_LOGINS } from '../../testLogins.js';
import { DEFAULT_SOCIAL_ACCOUNT } from '../adapters/socialSignIn.js';

const POLL_INTERVAL_MS = 2000;
const VISIBLE_MESSAGE_COUNT = 3;

function useInbox() {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    // While the dev server restarts, the last messages stay in view.
    const fetchInbox = () =>
      fetch('/dev/inbox')
        .then((response) => response.json())
        .then(setMessages, () => {});
    const timer = setInterval(fetchInbox, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return messages;
}

export function AccountControls() {
  const messages = useInbox();

  return (
    <>
      <section>
        <h2>Test logins</h2>
        {TEST_LOGINS.map(({ email, password, description }) => (
          <p key={email}>{`${email} / ${password} (${description})`}</p>
        ))}
        <p>{`Apple and Google sign in as ${DEFAULT_SOCIAL_ACCOUNT.name}.`}</p>
      </section>
      <section>
        <h2>Mail inbox</h2>
        {messages.length === 0 && <p>Password reset codes arrive here.</p>}
        {messages.slice(0, VISIBLE_MESSAGE_COUNT).map(({ id, to, text }) => (
          <p key={id}>{`To ${to}: ${text.split('\n')[0]}`}</p>
        ))}
      </section>
    </>
  );
}
