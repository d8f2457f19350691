import { readSettings } from '../env';

it('builds for development without any setting, and takes an empty one as unset', () => {
  expect(readSettings({ CPR_MAPBOX_TOKEN: '' })).toEqual({
    APP_ENV: 'development',
    CPR_APP_ID: 'org.cpralert.app',
    CPR_EMERGENCY_NUMBER: '112',
    CPR_CRITICAL_ALERTS: false,
  });
});

it.each([
  [{ APP_ENV: 'production' }, /https address[^]*CPR_API_URL/],
  [{ APP_ENV: 'production', CPR_API_URL: 'http://cpr.invalid' }, /https address/],
  [{ CPR_API_URL: 'cpr.invalid:3000' }, /http or https[^]*CPR_API_URL/],
  [{ CPR_MAPBOX_TOKEN: 'sk.made-up' }, /public token[^]*CPR_MAPBOX_TOKEN/],
])('refuses %j and names the setting', (variables, message) => {
  expect(() => readSettings(variables)).toThrow(message);
});
