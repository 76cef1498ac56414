import type { WhisperGraph } from './layers.ts';
import { logMel } from './log-mel.ts';
import { INT32, type Value } from '../../../onnx/graph.ts';

/** A run can't be interrupted, so the encoder comes in stages, between which a partial gives way to a final. */
export const ENCODER_STAGES = 4;

/**
 * The first stage takes pcm, frames and positions, and the others `hidden`. All take `bias`.
 * The last gives cross_k* and cross_v* [1, heads, rows, 64], and the others `next_hidden`.
 */
export function buildEncoderStage(graph: WhisperGraph, stage: number): void {
  const firstLayer = (of: number) => Math.ceil((graph.config.encoder_layers * of) / ENCODER_STAGES);
  let x = stage === 0 ? embedAudio(graph) : graph.input('hidden');
  const bias = graph.frameBias(x);
  for (let i = firstLayer(stage); i < firstLayer(stage + 1); i++) {
    const layer = `encoder.layers.${i}`;
    x = graph.attend(x, `${layer}.self_attn`, graph.queryKeyValue(x, layer), bias);
    x = graph.feedForward(x, layer);
  }
  if (stage < ENCODER_STAGES - 1) graph.output('next_hidden', x);
  else projectForDecoder(graph, graph.norm(x, 'encoder.layer_norm'));
}

function embedAudio(graph: WhisperGraph): Value {
  let x = logMel(graph, graph.input('pcm'), graph.config.num_mel_bins);
  for (const stride of [1, 2]) {
    const weights = graph.weightAndBias(`encoder.conv${stride}`);
    x = graph.op('Gelu', [graph.op('Conv', [x, ...weights], { pads: [1, 1], strides: [stride] })]);
  }
  const byFrame = graph.op('Transpose', [x], { perm: [0, 2, 1] });
  return graph.placed(graph.op('Gather', [byFrame, graph.input('frames', INT32)], { axis: 1 }), 'encoder');
}

/** The decoder's keys and values for the audio, split into heads here, once, and not for every token. */
function projectForDecoder(graph: WhisperGraph, x: Value): void {
  const { d_model: width, encoder_attention_heads: heads, decoder_layers: layers } = graph.config;
  for (let i = 0; i < layers; i++) {
    for (const part of ['k', 'v']) {
      const projected = graph.linear(x, `decoder.layers.${i}.encoder_attn.${part}_proj`);
      const byHead = graph.op('Reshape', [projected, graph.integers(1, -1, heads, width / heads)]);
      graph.output(`cross_${part}${i}`, graph.op('Transpose', [byHead], { perm: [0, 2, 1, 3] }));
    }
  }
}
