import { getTopic } from '../../src/syllabus/syllabus'

export const IMPULSE = getTopic('physics-laws-of-motion-impulse')
export const FRICTION = getTopic('physics-laws-of-motion-friction')
export const BUFFER_SOLUTIONS = getTopic('chemistry-equilibrium-buffer-solutions')
export const DNA_REPLICATION = getTopic('botany-molecular-basis-dna-replication')
