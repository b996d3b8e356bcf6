import axios from 'axios';
import { createEnvironment } from '../../test/support/environment';
import { createGateController, createSchoolBells } from './devices';

async function postBody(body, { device = createSchoolBells(), query } = {}) {
  const { simulator } = await createEnvironment([device]);
  const search = query ?? `?serial=${device.serialNumber}&sequence=1`;
  return axios.post(`http://127.0.0.1:${simulator.port}/at${search}`, body, {
    proxy: false,
    validateStatus: null,
  });
}

it.each(['', '?serial=OTHER&sequence=1', '?serial=BC8-001942&sequence=0', '?serial=BC8-001942'])(
  'answers a command with the query %j with HTTP 409',
  async (query) => {
    expect((await postBody('AT+STOP\r\n', { query })).status).toBe(409);
  },
);

it('stops a batch after the first ERROR', async () => {
  expect((await postBody('AT+PLAY=1\r\nAT+PLAY=99\r\nAT+STOP\r\n')).data).toBe('OK\r\nERROR\r\n');
});

it.each([
  ['an unterminated body', 'AT', createSchoolBells()],
  ['an oversized body', 'AT\r\n'.repeat(513), createSchoolBells()],
  ['a batch without maxRequestBytes', 'AT\r\nAT\r\n', createGateController()],
  ['a line outside its capabilities', 'AT+STOP\r\n', createGateController()],
])('answers %s with one ERROR', async (_description, body, device) => {
  expect((await postBody(body, { device })).data).toBe('ERROR\r\n');
});

it.each([
  'AT+PROFILE=1,"Dzwonek ż",1,"ring","OUT1",5',
  'AT+PROFILE=1,"a,b",1,"ring","OUT1",5',
  'AT+PROFILE=1,"Gate",1,"ring","OUT1",0',
  'AT+CALEVENT=1,"Bell","2027-02-30","","08:00:00","ring","OUT1",5',
  'AT+CALEVENT=1,"Bell","","21","08:00:00","ring","OUT1",5',
  'AT+CALEVENT=2,"Bell","","1","08:00:00","ring","OUT1",5',
  'AT+CALCOMMIT',
  'AT+CLOCK="motor",721',
  'AT+TZ="Europe/Warsaw",60,1',
  'AT+VOLUME=1,1',
])('rejects %s', async (line) => {
  expect((await postBody(`AT+CALBEGIN=1,1\r\n${line}\r\n`)).data).toBe('OK\r\nERROR\r\n');
});
