import { TEST_LOGINS } from '../../testLogins.js';

export function AccountControls() {
  return (
    <section>
      <h2>Test logins</h2>
      {TEST_LOGINS.map(({ email, password, description }) => (
        <p key={email}>{`${email} / ${password} (${description})`}</p>
      ))}
    </section>
  );
}
