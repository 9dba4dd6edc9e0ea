import { expect, test } from "@playwright/test";

import { createEmailAddress, signInByMail } from "@/dev/node/sign-in-by-mail";

import { EditHistory } from "./simulation/edit-history";
import { DEVICE_COUNT, type Fault, generateSchedules, type Step } from "./simulation/schedules";
import { SimulatedDevice } from "./simulation/simulated-device";
import { API_URL } from "./support/addresses";

const SCHEDULE_COUNT = Number(process.env.SYNC_SCHEDULE_COUNT ?? 25);
const SEED = Number(process.env.SYNC_SEED ?? 1);
const TIMEOUT_PER_SCHEDULE_MS = 10_000;

async function signInDevices(): Promise<SimulatedDevice[]> {
  const email = createEmailAddress();
  const devices = [];
  while (devices.length < DEVICE_COUNT) {
    const device = new SimulatedDevice(await signInByMail(API_URL, email));
    await device.launchApp();
    devices.push(device);
  }
  return devices;
}

async function runStep(
  devices: SimulatedDevice[],
  history: EditHistory,
  { deviceIndex, action }: Step,
) {
  const device = devices[deviceIndex];
  switch (action.kind) {
    case "edit":
      return history.applyEdit(device.client.userData, action.edit);
    case "sync":
      return device.syncRecords();
    case "syncWithFault":
      return syncWithFault(device, history, action.fault);
    case "syncAllAtOnce":
      return syncDevices(devices);
    case "toggleNetwork":
      device.isOnline = !device.isOnline;
      return;
    case "setClock":
      device.skewMs = action.skewMs;
  }
}

function syncWithFault(device: SimulatedDevice, history: EditHistory, fault: Fault) {
  switch (fault.kind) {
    case "dropResponse":
      return device.syncWithDroppedResponse();
    case "editInFlight":
      return device.syncWithEditInFlight(() =>
        history.applyEdit(device.client.userData, fault.edit),
      );
    case "crash":
      return device.syncWithCrash(fault.completedWriteCount);
  }
}

async function syncDevices(devices: SimulatedDevice[]) {
  await Promise.all(devices.map((device) => device.syncRecords()));
}

test("three devices converge, and no edit is lost and no deletion undone", async () => {
  test.setTimeout(SCHEDULE_COUNT * TIMEOUT_PER_SCHEDULE_MS);
  const devices = await signInDevices();

  for (const [index, schedule] of generateSchedules(SEED, SCHEDULE_COUNT).entries()) {
    const history = new EditHistory();
    for (const step of schedule) await runStep(devices, history, step);
    devices.forEach((device) => (device.isOnline = true));
    // The first round pushes every device's edits, and the second pulls them.
    await syncDevices(devices);
    await syncDevices(devices);

    const label = `schedule ${index} of seed ${SEED}`;
    const [first, ...others] = devices.map((device) => device.client.userData);
    expect(history.listViolations(first), label).toEqual([]);
    for (const other of others) {
      expect(history.listOutcomes(other), label).toEqual(history.listOutcomes(first));
    }
  }
});
