import { FLOAT, INT8, INT64, type Value } from '../../onnx/graph.ts';
import type { MarianGraph } from './layers.ts';

/** Raise it with any change here or in `layers.ts`, so that cached graphs are built again. */
export const GRAPHS_VERSION = 3;
/** How many of the likeliest tokens the output layer gives. */
export const CANDIDATES = 8;
export const OUTPUT_BIAS = 'decoder_ff_logit_out_b';

const numbered = (prefix: string, count: number) => Array.from({ length: count }, (_, i) => `${prefix}_l${i + 1}`);

/** From a sentence's embeddings to the keys and values that each layer of the decoder attends to. */
function buildEncoder(graph: MarianGraph): void {
  const { encoderLayers, decoderLayers, heads, width } = graph.architecture;
  let x = graph.input('embedded');
  for (const layer of numbered('encoder', encoderLayers)) {
    x = graph.attend(x, `${layer}_self`, graph.splitInThree(graph.project(x, `${layer}_self`, 'qkv'), 2));
    x = graph.feedForward(x, `${layer}_ffn`);
  }
  for (const layer of numbered('decoder', decoderLayers)) {
    for (const part of 'kv') {
      // Parted by head here, so that no step has to.
      const shape = graph.integers(1, -1, heads, width / heads);
      const byHead = graph.op('Reshape', [graph.project(x, `${layer}_context`, part), shape]);
      graph.output(`${layer}_${part}`, graph.op('Transpose', [byHead], { perm: [0, 2, 1, 3] }));
    }
  }
}

/** The "simpler simple recurrent unit" that stands in for self-attention. A gate mixes its cell with the input. */
function recur(graph: MarianGraph, x: Value, layer: string, cell: string): Value {
  const both = graph.linear(x, [`${layer}_W`], [`${layer}_Wf`, `${layer}_bf`]);
  const [fresh, gate] = graph.opWithTwoOutputs('Split', [both], { axis: 2, num_outputs: 2 });
  const kept = graph.op('Mul', [graph.op('Sigmoid', [gate]), graph.op('Sub', [graph.input(cell), fresh])]);
  const next = graph.output(`next_${cell}`, graph.op('Add', [fresh, kept]));
  return graph.addAndNorm(x, graph.op('Relu', [next]), `${layer}_ffn`);
}

/** One step: from the last token's embedding to what the output layer takes, and the best of a few listed tokens. */
function buildDecoder(graph: MarianGraph): void {
  let x = graph.input('embedded');
  for (const [index, layer] of numbered('decoder', graph.architecture.decoderLayers).entries()) {
    x = recur(graph, x, `${layer}_rnn`, `cell${index}`);
    const query = graph.project(x, `${layer}_context`, 'q');
    x = graph.attend(x, `${layer}_context`, [query, graph.input(`${layer}_k`), graph.input(`${layer}_v`)]);
    x = graph.feedForward(x, `${layer}_ffn`);
  }
  const hidden = graph.op('Flatten', [graph.output('hidden', x)]);
  const weights = graph.op('Cast', [graph.input('weights', INT8)], { to: FLOAT });
  const listed = graph.op('Gemm', [hidden, weights, graph.input('biases')], { transB: 1 });
  graph.output('best', graph.op('ArgMax', [listed], { axis: 1 }), INT64);
}

function buildOutput(graph: MarianGraph): void {
  const all = graph.linear(graph.input('hidden'), [graph.architecture.embeddings.target, OUTPUT_BIAS]);
  const [logits, tokens] = graph.opWithTwoOutputs('TopK', [all, graph.integers(CANDIDATES)]);
  graph.output('logits', logits);
  graph.output('tokens', tokens, INT64);
}

export const GRAPHS = { encoder: buildEncoder, decoder: buildDecoder, output: buildOutput };
