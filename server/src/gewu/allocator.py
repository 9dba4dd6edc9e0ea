"""Makes glibc return freed memory to the system. With another C library it does nothing."""

import ctypes
import platform

# The parameter's number in malloc.h.
M_MMAP_THRESHOLD = -3
MMAP_THRESHOLD_BYTES = 1024 * 1024


def set_mmap_threshold() -> None:
    """Return each block over MMAP_THRESHOLD_BYTES as soon as it is freed; see mallopt(3).

    By default glibc raises the threshold up to 32 MiB, and a process retains 200 MB after OCR.
    """
    if glibc := _load_glibc():
        glibc.mallopt(M_MMAP_THRESHOLD, MMAP_THRESHOLD_BYTES)


def trim_heap() -> None:
    """Return the pages that freed smaller blocks have left unused; see malloc_trim(3)."""
    if glibc := _load_glibc():
        glibc.malloc_trim(0)


def _load_glibc() -> ctypes.CDLL | None:
    library_name, _ = platform.libc_ver()
    return ctypes.CDLL("libc.so.6") if library_name == "glibc" else None
