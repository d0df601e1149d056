import './emitWarningPolyfill';
import { Canvas } from '@react-three/fiber';
import { type ReactElement, useEffect, useMemo } from 'react';
import type { Orbit } from '@/hooks/library/useOrbit';
import type { Section } from '@/lib/profiles';
import { extrudeSection } from '@/lib/profiles/extrusion';

type ModelCanvasProps = { section: Section; orbit: Orbit; onFrame: () => void };

const CAMERA = { fov: 28, position: [0, 0, 5] as [number, number, number] };

export default function ModelCanvas({ section, orbit, onFrame }: ModelCanvasProps): ReactElement {
  const geometry = useMemo(() => extrudeSection(section), [section]);
  useEffect(() => () => geometry.dispose(), [geometry]);
  return (
    <Canvas frameloop="demand" camera={CAMERA}>
      <hemisphereLight args={['#ffffff', '#5a5048', 1.6]} />
      <directionalLight position={[2, 4, 3]} intensity={2.6} />
      <directionalLight position={[5, 0.5, -1]} intensity={1.6} color="#dbe6f5" />
      <directionalLight position={[-4, -1, 2]} intensity={0.9} />
      <mesh geometry={geometry} rotation={[orbit.pitchRad, orbit.yawRad, 0]} scale={orbit.zoom} onAfterRender={onFrame}>
        {/* Bright sawn ends, and darker mill scale along the bar. */}
        <meshStandardMaterial attach="material-0" color="#dfe3e8" metalness={0.45} roughness={0.35} />
        <meshStandardMaterial attach="material-1" color="#8b949e" metalness={0.6} roughness={0.42} />
      </mesh>
    </Canvas>
  );
}
