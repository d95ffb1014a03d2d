import { FLOATS_PER_VERTEX } from "./particleMesh";

const VERTEX_SHADER = `#version 300 es
uniform mat4 matrix;
uniform float halfWidth;
layout(location = 0) in vec2 position;
layout(location = 1) in vec2 normal;
layout(location = 2) in vec3 sideProgressPhase;
out float side, progress, phase;

void main() {
  side = sideProgressPhase.x;
  progress = sideProgressPhase.y;
  phase = sideProgressPhase.z;
  gl_Position = matrix * vec4(position + normal * side * halfWidth, 0.0, 1.0);
}`;

// A particle is a highlight that slides along a fixed streamline, so a frame uploads no geometry.
const FRAGMENT_SHADER = `#version 300 es
precision highp float;
const float TAIL_LENGTH = 0.6;
const float HEAD_LENGTH = 0.03;
uniform float cycleFraction, opacity;
in float side, progress, phase;
out vec4 color;

void main() {
  float headProgress = fract(cycleFraction + phase);
  float lag = headProgress - progress;
  float trail = max(min(1.0 - lag / TAIL_LENGTH, 1.0 + lag / HEAD_LENGTH), 0.0);
  float fade = smoothstep(0.0, 0.15, headProgress) * smoothstep(0.0, 0.25, 1.0 - headProgress);
  float edge = smoothstep(0.0, 0.6, 1.0 - abs(side));
  color = vec4(trail * fade * edge * opacity);
}`;

/** In the order of the vertex shader's locations. */
const ATTRIBUTES = [
  { floatCount: 2, floatOffset: 0 },
  { floatCount: 2, floatOffset: 2 },
  { floatCount: 3, floatOffset: 4 },
];

interface ParticleUniforms {
  matrix: Float32Array;
  /** In the mesh's sample coordinates. */
  halfWidth: number;
  /** The time as a fraction of a particle's lifetime. */
  cycleFraction: number;
  opacity: number;
}

export type ParticleDrawer = (vertices: Float32Array, uniforms: ParticleUniforms) => void;

function attachShader(
  gl: WebGL2RenderingContext,
  program: WebGLProgram,
  type: GLenum,
  source: string,
) {
  const shader = gl.createShader(type);
  if (!shader) throw new Error(`could not create a shader of type ${type}`);
  gl.shaderSource(shader, source);
  gl.compileShader(shader);
  gl.attachShader(program, shader);
}

function createVertexArray(
  gl: WebGL2RenderingContext,
  buffer: WebGLBuffer,
): WebGLVertexArrayObject {
  const floatBytes = Float32Array.BYTES_PER_ELEMENT;
  const vertexArray = gl.createVertexArray();
  gl.bindVertexArray(vertexArray);
  gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
  ATTRIBUTES.forEach(({ floatCount, floatOffset }, location) => {
    gl.enableVertexAttribArray(location);
    gl.vertexAttribPointer(
      location,
      floatCount,
      gl.FLOAT,
      false,
      FLOATS_PER_VERTEX * floatBytes,
      floatOffset * floatBytes,
    );
  });
  return vertexArray;
}

export function createParticleDrawer(gl: WebGL2RenderingContext): ParticleDrawer {
  const program = gl.createProgram();
  attachShader(gl, program, gl.VERTEX_SHADER, VERTEX_SHADER);
  attachShader(gl, program, gl.FRAGMENT_SHADER, FRAGMENT_SHADER);
  gl.linkProgram(program);
  const [matrix, halfWidth, cycleFraction, opacity] = [
    "matrix",
    "halfWidth",
    "cycleFraction",
    "opacity",
  ].map((name) => gl.getUniformLocation(program, name));
  const buffer = gl.createBuffer();
  const vertexArray = createVertexArray(gl, buffer);
  let uploadedVertices: Float32Array | undefined;

  return (vertices, uniforms) => {
    if (vertices !== uploadedVertices) {
      gl.bindBuffer(gl.ARRAY_BUFFER, buffer);
      gl.bufferData(gl.ARRAY_BUFFER, vertices, gl.STATIC_DRAW);
      uploadedVertices = vertices;
    }
    gl.useProgram(program);
    gl.uniformMatrix4fv(matrix, false, uniforms.matrix);
    gl.uniform1f(halfWidth, uniforms.halfWidth);
    gl.uniform1f(cycleFraction, uniforms.cycleFraction);
    gl.uniform1f(opacity, uniforms.opacity);
    gl.bindVertexArray(vertexArray);
    gl.drawArrays(gl.TRIANGLE_STRIP, 0, vertices.length / FLOATS_PER_VERTEX);
    gl.bindVertexArray(null);
  };
}
