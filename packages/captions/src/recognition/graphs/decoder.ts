import type { WhisperGraph } from './layers.ts';
import { FLOAT, INT32, type Value } from './onnx.ts';
import { quantise, type Weight } from './weights.ts';

/** tokens [1, t], positions [t], mask [1, 1, t, p + t], past_* [1, p, width], bias and cross_* give logits and next_*. */
export function buildDecoder(graph: WhisperGraph): void {
  const embedding = graph.weights('decoder.embed_tokens.weight');
  let x = graph.placed(embedTokens(graph, embedding), 'decoder');
  const mask = graph.input('mask');
  const bias = graph.frameBias(x);
  // Time is the cache's first axis, so dropping a rejected draft copies nothing.
  const extend = (name: string, latest: Value) =>
    graph.output(`next_${name}`, graph.op('Concat', [graph.input(`past_${name}`), latest], { axis: 1 }));

  for (let i = 0; i < graph.config.decoder_layers; i++) {
    const layer = `decoder.layers.${i}`;
    const [query, key, value] = graph.queryKeyValue(x, layer);
    x = graph.attend(x, `${layer}.self_attn`, [query, extend(`k${i}`, key), extend(`v${i}`, value)], mask);

    const audioQuery = graph.linear(graph.norm(x, `${layer}.encoder_attn_layer_norm`), `${layer}.encoder_attn.q_proj`);
    const audio = [graph.input(`cross_k${i}`), graph.input(`cross_v${i}`)];
    x = graph.attend(x, `${layer}.encoder_attn`, [audioQuery, ...audio], bias);
    x = graph.feedForward(x, layer);
  }
  graph.output('logits', graph.product(graph.norm(x, 'decoder.layer_norm'), embedding));
}

/** Looks tokens up in an int8 table, which is a quarter of the size. */
function embedTokens(graph: WhisperGraph, embedding: Weight): Value {
  const tokens = graph.input('tokens', INT32);
  const { values, scales, dims } = quantise(embedding, 127);
  const columns = graph.op('Gather', [graph.constant(values, dims), tokens], { axis: 1 });
  const scale = graph.op('Gather', [graph.constant(scales), tokens]);
  const scaled = graph.op('Mul', [graph.op('Cast', [columns], { to: FLOAT }), scale]);
  return graph.op('Transpose', [scaled], { perm: [1, 2, 0] });
}
