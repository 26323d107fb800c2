// One test per registered route and socket event, so that a new one is covered without an edit here.
import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { inspect } from 'node:util';
import { readAudioSample } from '@dandali/dev/testing/fixtures/content.js';
import {
  buildUploadForm,
  createBlankImage,
  createPdf,
} from '@dandali/dev/testing/fixtures/media.js';
import { setTimeFromStart } from '@dandali/dev/testing/fixtures/mentors.js';
import { serializeJson } from '@dandali/dev/testing/fuzzing/extremeValues.js';
import {
  buildExamples,
  generateMutations,
} from '@dandali/dev/testing/fuzzing/inputs.js';
import {
  addDefaultParamsSchema,
  findBaseRequests,
  mutateRequest,
  sendAndRollBack,
} from '@dandali/dev/testing/fuzzing/routes.js';
import {
  createScenario,
  SCENARIO_TIME,
} from '@dandali/dev/testing/fuzzing/scenario.js';
import { createAppWithRouteList } from '@dandali/dev/testing/routeList.js';
import { connectTestSocket } from '@dandali/dev/testing/serverTest.js';

const MAX_PACKET_BYTES = 120 * 1024;

const SAMPLE_FILES = {
  JPEG: await createBlankImage().jpeg().toBuffer(),
  PNG: await createBlankImage().png().toBuffer(),
  PDF: await createPdf(),
  MP3: await readAudioSample(),
  M4A: await readAudioSample('aac-mp42.m4a'),
  Ogg: await readAudioSample('opus.ogg'),
};

const { app, routes: registeredRoutes } = await createAppWithRouteList();
// Reads come first, because a rollback does not restore the files that a deletion removes.
const routes = registeredRoutes
  // Fastify derives each HEAD route from a GET route, with the same handler.
  .filter(route => route.method !== 'HEAD')
  .map(addDefaultParamsSchema)
  .sort((left, right) => (right.method === 'GET') - (left.method === 'GET'));
const scenario = await createScenario(app);
const [owner] = scenario.users;
const unreachedRoutes = [];

beforeEach(() => app.context.clock.setTime(SCENARIO_TIME));

function formatInput(input) {
  return inspect(input, {
    depth: 4,
    maxStringLength: 60,
    maxArrayLength: 3,
    breakLength: Infinity,
    compact: true,
  });
}

for (const route of routes) {
  test(`${route.method} ${route.url} has no server error for extreme values`, async () => {
    const baseRequests = await findBaseRequests(app, route, scenario);
    if (!baseRequests.some(request => request.isAccepted)) {
      unreachedRoutes.push(`${route.method} ${route.url}`);
    }
    const requests = baseRequests.flatMap(request => [
      request,
      ...mutateRequest(route, request),
    ]);
    const failingInputs = [];

    for (const request of requests) {
      if ((await sendAndRollBack(app, route, request)).statusCode >= 500) {
        failingInputs.push(
          formatInput([request.params, request.querystring, request.body]),
        );
      }
    }

    assert.deepEqual(failingInputs, []);
  });
}

test('the scenario yields a successful request for 95% of routes', () => {
  assert.ok(
    unreachedRoutes.length <= routes.length * 0.05,
    `Add rows or field values to fuzzing/scenario.js for: ${unreachedRoutes.join(', ')}`,
  );
});

for (const [format, bytes] of Object.entries(SAMPLE_FILES)) {
  test(`POST /media has no server error for a truncated ${format} with an extreme name`, async () => {
    const fileName = '../\ud800%00'.repeat(100);
    const failingLengths = [];

    for (const length of [0, 1, 4, 8, 12, 30, 64, 200, bytes.length - 1]) {
      const form = buildUploadForm(bytes.subarray(0, length), { fileName });
      if ((await owner.client.post('/media', form)).statusCode >= 500) {
        failingLengths.push(length);
      }
    }

    assert.deepEqual(failingLengths, []);
  });
}

for (const [eventName, { schema }] of app.socketEvents) {
  test(`${eventName} has no server error for extreme values`, async testContext => {
    setTimeFromStart(app, scenario.rowsBySegment.bookings[0], 0);
    const socket = await connectTestSocket(testContext, app, owner);
    const payloads = buildExamples(schema, scenario.fieldValues)
      .flatMap(example => generateMutations(schema, example))
      .filter(
        payload => Buffer.byteLength(serializeJson(payload)) < MAX_PACKET_BYTES,
      );
    const failingInputs = [];

    for (const payload of payloads) {
      const { error } = await socket.emitWithAck(eventName, payload);
      if (error?.code === 'INTERNAL_ERROR') {
        failingInputs.push(formatInput(payload));
      }
    }

    assert.deepEqual(failingInputs, []);
  });
}

const MALFORMED_PACKETS = {
  'deep nesting': `2${serializeJson(['message:send', '<deep nesting>'])}`,
  'truncated JSON': '2["message:send",{',
  'the event name error': '2["error",{}]',
  'an object as its event name': '2[{"toString":1}]',
  'an unknown type': '9',
  'more than 128 KB': `2["message:send","${'x'.repeat(200000)}"]`,
};

for (const [description, packet] of Object.entries(MALFORMED_PACKETS)) {
  test(`accepts connections after a packet with ${description}`, async testContext => {
    const socket = await connectTestSocket(testContext, app, owner);

    socket.io.engine.write(packet);

    // An acknowledgement or a disconnection shows that the server has read the packet.
    await Promise.allSettled([socket.emitWithAck('room:leave')]);
    assert.equal(
      (await connectTestSocket(testContext, app, owner)).connected,
      true,
    );
  });
}
