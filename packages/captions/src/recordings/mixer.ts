/** Of a channel's energy, how much carries over from one sample to the next: about a second's memory. */
const FADE = 1 - 1 / 32_000;
/** Channels that correlate below this would cancel each other. Two voices on two channels stay near zero. */
const OPPOSED = -0.5;
/** A channel with less than this share of the loudest one's energy (40 dB down) is not in use. */
const UNUSED = 1e-4;

interface Channel {
  sign: number;
  /** Over the whole recording so far. */
  energy: number;
  /** Of late: its own energy, that of the channels before it, and the product of the two signals. */
  recent: { own: number; others: number; shared: number };
}

const dot = (a: Float32Array, b: Float32Array) => a.reduce((sum, sample, i) => sum + sample * (b[i] ?? 0), 0);

/** Mixes a recording's channels into one. A channel that was wired backwards is turned over, and a dead one left out. */
export class Mixer {
  private readonly channels: Channel[] = [];

  mix(channelData: Float32Array[]): Float32Array {
    const sum = new Float32Array(channelData[0]?.length ?? 0);
    const kept = FADE ** sum.length;
    const energies = channelData.map((samples, index) => {
      const channel = (this.channels[index] ??= { sign: 1, energy: 0, recent: { own: 0, others: 0, shared: 0 } });
      const { recent } = channel;
      const energy = dot(samples, samples);
      recent.own = recent.own * kept + energy;
      recent.others = recent.others * kept + dot(sum, sum);
      recent.shared = recent.shared * kept + dot(sum, samples);
      if (channel.sign * recent.shared < OPPOSED * Math.sqrt(recent.own * recent.others)) channel.sign *= -1;
      sum.forEach((mixed, i) => (sum[i] = mixed + channel.sign * (samples[i] ?? 0)));
      return (channel.energy += energy);
    });
    const inUse = energies.filter((energy) => energy >= UNUSED * Math.max(...energies)).length;
    return sum.map((sample) => sample / Math.max(1, inUse));
  }
}
