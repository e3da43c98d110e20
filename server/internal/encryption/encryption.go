// Package encryption protects single column values with AES-256-GCM.
package encryption

import (
	"crypto/aes"
	"crypto/cipher"
	"fmt"
)

// KeySize is the length of DATA_ENCRYPTION_KEY in bytes.
const KeySize = 32

// Cipher encrypts and decrypts text with one key.
type Cipher struct{ aead cipher.AEAD }

// NewCipher returns a Cipher for a key of KeySize bytes.
func NewCipher(key []byte) (*Cipher, error) {
	if len(key) != KeySize {
		return nil, fmt.Errorf("encryption key has %d bytes, expected %d", len(key), KeySize)
	}
	block, err := aes.NewCipher(key)
	if err != nil {
		return nil, fmt.Errorf("create AES cipher: %w", err)
	}
	aead, err := cipher.NewGCMWithRandomNonce(block)
	if err != nil {
		return nil, fmt.Errorf("create GCM: %w", err)
	}
	return &Cipher{aead: aead}, nil
}

// Encrypt returns a random nonce followed by the ciphertext of plaintext.
func (c *Cipher) Encrypt(plaintext string) []byte {
	return c.aead.Seal(nil, nil, []byte(plaintext), nil)
}

// Decrypt reverses Encrypt.
func (c *Cipher) Decrypt(ciphertext []byte) (string, error) {
	plaintext, err := c.aead.Open(nil, nil, ciphertext, nil)
	if err != nil {
		return "", fmt.Errorf("decrypt with DATA_ENCRYPTION_KEY: %w", err)
	}
	return string(plaintext), nil
}
