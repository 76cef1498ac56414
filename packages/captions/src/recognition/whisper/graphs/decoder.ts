import type { WhisperConfig } from '../model-files.ts';
import type { WhisperGraph } from './layers.ts';
import { FLOAT, INT32, type Value } from '../../../onnx/graph.ts';
import { quantise, type Weight } from './weights.ts';

/** A layer, and the number of one of its heads. */
type Head = [number, number];

/** What OpenAI's own code takes for a model that lists none: every head of the later half of the layers. */
function laterHeads({ decoder_layers: layers, encoder_attention_heads: heads }: WhisperConfig): Head[] {
  const all = Array.from({ length: layers * heads }, (_, i): Head => [Math.floor(i / heads), i % heads]);
  return all.filter(([layer]) => layer >= layers >> 1);
}

/**
 * tokens [1, t], positions [t], mask [1, 1, t, p + t], past_* [1, p, width], bias and cross_* give next_*.
 * For the tokens that `wanted` [w] picks, they also give logits [1, w, vocabulary] and alignment [w, rows].
 */
export function buildDecoder(graph: WhisperGraph, alignmentHeads = laterHeads(graph.config)): void {
  const embedding = graph.weights('decoder.embed_tokens.weight');
  let x = graph.placed(embedTokens(graph, embedding), 'decoder');
  const mask = graph.input('mask');
  const bias = graph.frameBias(x);
  const wanted = graph.input('wanted', INT32);
  const pick = (value: Value) => graph.op('Gather', [value, wanted], { axis: 1 });
  const alignments: Value[] = [];
  // Time is the cache's first axis, so dropping a rejected draft copies nothing.
  const extend = (name: string, latest: Value) =>
    graph.output(`next_${name}`, graph.op('Concat', [graph.input(`past_${name}`), latest], { axis: 1 }));

  for (let i = 0; i < graph.config.decoder_layers; i++) {
    const layer = `decoder.layers.${i}`;
    const [query, key, value] = graph.queryKeyValue(x, layer);
    x = graph.attend(x, `${layer}.self_attn`, [query, extend(`k${i}`, key), extend(`v${i}`, value)], mask);

    const audioQuery = graph.linear(graph.norm(x, `${layer}.encoder_attn_layer_norm`), `${layer}.encoder_attn.q_proj`);
    const [audioKeys, audioValues] = [graph.input(`cross_k${i}`), graph.input(`cross_v${i}`)];
    const heads = alignmentHeads.filter(([of]) => of === i).map(([, head]) => head);
    if (heads.length > 0) alignments.push(attentionOf(graph, heads, pick(audioQuery), audioKeys));
    x = graph.attend(x, `${layer}.encoder_attn`, [audioQuery, audioKeys, audioValues], bias);
    x = graph.feedForward(x, layer);
  }
  graph.output('logits', graph.product(graph.norm(pick(x), 'decoder.layer_norm'), embedding));
  const everyHead = graph.op('Concat', alignments, { axis: 1 });
  graph.output('alignment', graph.op('ReduceMean', [everyHead, graph.integers(0, 1)], { keepdims: 0 }));
}

/** Some heads' attention to the audio, [1, heads, w, rows], which MultiHeadAttention keeps to itself. */
function attentionOf(graph: WhisperGraph, heads: number[], query: Value, keys: Value): Value {
  const { d_model: width, encoder_attention_heads: count } = graph.config;
  const only = (value: Value) => graph.op('Gather', [value, graph.integers(...heads)], { axis: 1 });
  const byHead = graph.op('Reshape', [query, graph.integers(1, -1, count, width / count)]);
  const queries = only(graph.op('Transpose', [byHead], { perm: [0, 2, 1, 3] }));
  const scores = graph.op('MatMul', [queries, graph.op('Transpose', [only(keys)], { perm: [0, 1, 3, 2] })]);
  return graph.op('Softmax', [graph.op('Mul', [scores, graph.scalar((width / count) ** -0.5)])]);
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
