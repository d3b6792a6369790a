const PASSWORD = 'pipit-dev-only';

export const SEASON_LOGIN = {
  email: 'mina@pipit.test',
  password: PASSWORD,
  displayName: 'Mina Okafor',
  description: 'a season of rounds',
};

export const EMPTY_LOGIN = {
  email: 'owen@pipit.test',
  password: PASSWORD,
  displayName: 'Owen Pryce',
  description: 'no data',
};

export const TEST_LOGINS = [SEASON_LOGIN, EMPTY_LOGIN];
