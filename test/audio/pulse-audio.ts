/** A private PulseAudio server whose only output is a recorded null sink. */
import { spawn, spawnSync, type ChildProcess } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect } from "@playwright/test";

import { RECORDING_SAMPLE_RATE } from "./measurements";

const SINK_NAME = "recorded";

export type PulseServer = Awaited<ReturnType<typeof startPulseServer>>;

async function startProcess(
  command: string,
  args: string[],
  env: NodeJS.ProcessEnv,
) {
  const child = spawn(command, args, {
    env,
    stdio: ["ignore", "pipe", "inherit"],
  });
  // Rejects with ENOENT when `command` is not installed.
  await once(child, "spawn");
  return child;
}

async function stopProcess(child: ChildProcess) {
  if (child.kill()) {
    await once(child, "close");
  }
}

export async function startPulseServer() {
  const directory = mkdtempSync(path.join(tmpdir(), "final-six-pulse-"));
  const socketPath = path.join(directory, "socket");
  /** Keeps the server and its clients apart from the user's own audio. */
  const env = {
    ...process.env,
    PULSE_SERVER: `unix:${socketPath}`,
    PULSE_RUNTIME_PATH: directory,
    PULSE_STATE_PATH: directory,
    PULSE_COOKIE: path.join(directory, "cookie"),
    DBUS_SESSION_BUS_ADDRESS: "disabled:",
  };
  const server = await startProcess(
    "pulseaudio",
    [
      "-n",
      "--daemonize=no",
      "--exit-idle-time=-1",
      "--log-level=error",
      "--high-priority=no",
      "--realtime=no",
      // A rewind would rewrite samples that were already recorded.
      `--load=module-null-sink sink_name=${SINK_NAME} rate=${RECORDING_SAMPLE_RATE} format=float32le norewinds=1`,
      `--load=module-native-protocol-unix socket=${socketPath} auth-anonymous=1 auth-cookie-enabled=0`,
    ],
    env,
  );
  await expect
    .poll(() => spawnSync("pactl", ["info"], { env }).status, {
      message: "PulseAudio accepts connections",
    })
    .toBe(0);

  return {
    env,
    /** Returns the mono samples that the sink received while `action` ran. */
    async recordOutput(action: () => Promise<void>) {
      const recorder = await startProcess(
        "parec",
        [
          `--device=${SINK_NAME}.monitor`,
          `--rate=${RECORDING_SAMPLE_RATE}`,
          "--channels=1",
          "--format=float32le",
          "--latency-msec=20",
        ],
        env,
      );
      const chunks: Buffer[] = [];
      recorder.stdout.on("data", (chunk) => chunks.push(chunk));
      try {
        await expect.poll(() => chunks.length).toBeGreaterThan(0);
        await action();
      } finally {
        await stopProcess(recorder);
      }
      const bytes = new Uint8Array(Buffer.concat(chunks));
      return new Float32Array(bytes.buffer, 0, Math.floor(bytes.length / 4));
    },
    async stopServer() {
      await stopProcess(server);
      rmSync(directory, { recursive: true });
    },
  };
}
